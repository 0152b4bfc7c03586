// Adds one drink to a day, or several of the same.
import { useWatch } from 'react-hook-form';
import { CountField } from '../../components/forms/CountField';
import { DrinkSheet } from '../../components/forms/DrinkSheet';
import { FieldRow } from '../../components/forms/FieldRow';
import { RecentDrinks } from '../../components/forms/RecentDrinks';
import { TimeField } from '../../components/forms/TimeField';
import { useJournalForm } from '../../components/forms/useJournalForm';
import { addDrinkForm, roundLabel, valuesOfDrink } from '../../journal/forms/drinkForms';
import { dayLabel } from '../../journal/time/dateLabels';
import { clock } from '../../lib/clock';
import { format } from '../../lib/locale';
import { useActions, useJournalAsOpened } from '../../store/hooks';

export function AddDrink({ dayKey, onClose }) {
  const { journal, today } = useJournalAsOpened();
  const { addDrinks } = useActions();
  const form = useJournalForm(() => addDrinkForm(journal, { dayKey, clock, format }));
  const round = roundLabel(form.schema, useWatch({ control: form.control }), format);

  return (
    <DrinkSheet
      title="Add a drink"
      subtitle={dayLabel(dayKey, today)}
      priceLabel={round ? 'Price each' : 'Price'}
      saveLabel={round ?? 'Add'}
      form={form}
      journal={journal}
      onSave={addDrinks}
      onClose={onClose}
    >
      <RecentDrinks
        form={form}
        journal={journal}
        today={today}
        verb="Fill in"
        repeatable
        onPress={(drink) => form.change(valuesOfDrink(drink, journal.settings, format))}
      />
      <FieldRow widths={[130, 130]}>
        <TimeField form={form} />
        <CountField form={form} />
      </FieldRow>
    </DrinkSheet>
  );
}
