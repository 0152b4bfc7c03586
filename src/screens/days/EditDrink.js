// Edits a drink, with a Delete for those who cannot swipe.
import { DrinkSheet } from '../../components/forms/DrinkSheet';
import { ActionButton } from '../../components/ui/buttons/ActionButton';
import { editDrinkForm } from '../../journal/forms/drinkForms';
import { clock } from '../../lib/clock';
import { decimalMark } from '../../lib/locale';
import { useActions } from '../../store/hooks';

export function EditDrink({ journal, drink, onDelete, onClose }) {
  const { editDrink } = useActions();
  return (
    <DrinkSheet
      title="Edit drink"
      journal={journal}
      define={() => editDrinkForm(journal, { drink, clock, decimalMark })}
      extra={
        <ActionButton
          testID="drink-form-delete"
          label="Delete this drink"
          kind="secondary"
          onPress={onDelete}
        />
      }
      onSave={(details) => editDrink(drink.id, details)}
      onClose={onClose}
    />
  );
}
