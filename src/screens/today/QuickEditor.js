// Logs one drink that is not the usual one.
import { DrinkSheet } from '../../components/forms/DrinkSheet';
import { quickDrinkForm } from '../../journal/forms/drinkForms';
import { decimalMark } from '../../lib/locale';
import { useActions, useJournal } from '../../store/hooks';

export function QuickEditor({ shared, onClose }) {
  const { journal } = useJournal();
  const { logDrink } = useActions();
  return (
    <DrinkSheet
      title="A different one"
      saveLabel="Log drink"
      journal={journal}
      define={() => quickDrinkForm(journal, { shared, decimalMark })}
      onSave={logDrink}
      onClose={onClose}
    />
  );
}
