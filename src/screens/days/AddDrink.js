// Adds a drink to a day.
import { DrinkSheet } from '../../components/forms/DrinkSheet';
import { addDrinkForm } from '../../journal/forms/drinkForms';
import { clock } from '../../lib/clock';
import { decimalMark } from '../../lib/locale';
import { useActions } from '../../store/hooks';

export function AddDrink({ journal, dayKey, onClose }) {
  const { addDrink } = useActions();
  return (
    <DrinkSheet
      title="Add a drink"
      journal={journal}
      define={() => addDrinkForm(journal, { dayKey, clock, decimalMark })}
      onSave={addDrink}
      onClose={onClose}
    />
  );
}
