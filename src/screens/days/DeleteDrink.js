// Asks, then deletes a drink.
import { ConfirmDialog } from '../../components/ui/overlays/ConfirmDialog';
import { format } from '../../lib/locale';
import { useActions } from '../../store/hooks';

export function DeleteDrink({ drink, unit, onDeleted, onClose }) {
  const { deleteDrink } = useActions();

  async function confirm() {
    if (await deleteDrink(drink.id)) onDeleted();
    onClose();
  }

  return (
    <ConfirmDialog
      title="Delete this drink?"
      text={`${format.time(drink.loggedAt)} · ${format.drink(drink, unit)}`}
      confirmLabel="Delete"
      onConfirm={confirm}
      onCancel={onClose}
    />
  );
}
