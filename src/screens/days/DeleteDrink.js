// Asks, then deletes a drink or its whole round.
import { ConfirmDialog } from '../../components/ui/overlays/ConfirmDialog';
import { format } from '../../lib/locale';
import { useActions } from '../../store/hooks';
import { useOthersLike } from './useOthersLike';

export function DeleteDrink({ drink, unit, onDeleted, onClose }) {
  const { deleteDrink } = useActions();
  const { otherIds, alsoSwitch } = useOthersLike(drink);

  async function confirm() {
    if (await deleteDrink(drink.id, otherIds)) onDeleted();
    onClose();
  }

  return (
    <ConfirmDialog
      title="Delete this drink?"
      text={`${format.time(drink.loggedAt)} · ${format.drinkInFull(drink, unit)}`}
      confirmLabel={otherIds.length > 0 ? `Delete ${1 + otherIds.length}` : 'Delete'}
      onConfirm={confirm}
      onCancel={onClose}
    >
      {alsoSwitch}
    </ConfirmDialog>
  );
}
