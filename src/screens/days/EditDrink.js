// Edits a drink, with a Delete for those who cannot swipe.
import { DayField } from '../../components/forms/DayField';
import { DrinkSheet } from '../../components/forms/DrinkSheet';
import { TimeField } from '../../components/forms/TimeField';
import { useJournalForm } from '../../components/forms/useJournalForm';
import { editDrinkForm } from '../../journal/forms/drinkForms';
import { laterOf } from '../../journal/time/calendar';
import { clock } from '../../lib/clock';
import { format } from '../../lib/locale';
import { useActions, useJournal } from '../../store/hooks';

export function EditDrink({ drink, onDelete, onClose }) {
  const { journal, today } = useJournal();
  const { editDrink } = useActions();
  const form = useJournalForm(() => editDrinkForm(journal, { drink, clock, format }));
  return (
    <DrinkSheet
      title="Edit drink"
      form={form}
      journal={journal}
      deleteButton={{ testID: 'drink-form-delete', label: 'Delete this drink', onPress: onDelete }}
      onSave={(fields) => editDrink(drink.id, fields)}
      onClose={onClose}
    >
      <DayField form={form} today={today} lastDay={laterOf(today, drink.dayKey)} />
      <TimeField form={form} />
    </DrinkSheet>
  );
}
