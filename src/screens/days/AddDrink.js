// Adds one drink to a day, or several of the same.
import { CountField } from '../../components/forms/CountField';
import { DrinkSheet } from '../../components/forms/DrinkSheet';
import { FieldPair } from '../../components/forms/FieldPair';
import { TimeField } from '../../components/forms/TimeField';
import { useJournalForm } from '../../components/forms/useJournalForm';
import { AppText } from '../../components/ui/text/AppText';
import { addDrinkForm } from '../../journal/forms/drinkForms';
import { dayLabel } from '../../journal/time/dateLabels';
import { clock } from '../../lib/clock';
import { format } from '../../lib/locale';
import { useActions, useJournal } from '../../store/hooks';

export function AddDrink({ dayKey, onClose }) {
  const { journal, today } = useJournal();
  const { addDrinks } = useActions();
  const form = useJournalForm(() => addDrinkForm(journal, { dayKey, clock, format }));
  return (
    <DrinkSheet
      title="Add a drink"
      form={form}
      journal={journal}
      onSave={addDrinks}
      onClose={onClose}
    >
      <AppText color="secondaryLabel" centred>
        {dayLabel(dayKey, today)}
      </AppText>
      <FieldPair>
        <TimeField form={form} />
        <CountField form={form} />
      </FieldPair>
    </DrinkSheet>
  );
}
