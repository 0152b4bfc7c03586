// Asks, then deletes a drink.
import { Question } from '../../components/ui/Question';
import { wallTime } from '../../journal/stamps';
import { format } from '../../lib/locale';
import { useActions } from '../../store/context';

export function DeleteDrink({ drink, unit, onDeleted, onClose }) {
  const { deleteDrink } = useActions();

  async function confirm() {
    if (await deleteDrink(drink.id)) onDeleted();
    onClose();
  }

  return (
    <Question
      title="Delete this drink?"
      text={`${wallTime(drink.loggedAt)} · ${format.drink(drink, unit)}`}
      confirmLabel="Delete"
      onConfirm={confirm}
      onCancel={onClose}
    />
  );
}
