// Edits a drink, or its whole round, with a Delete for those who cannot swipe.
import { useFormState } from 'react-hook-form';
import { DayField } from '../../components/forms/DayField';
import { DrinkSheet } from '../../components/forms/DrinkSheet';
import { FieldRow } from '../../components/forms/FieldRow';
import { TimeField } from '../../components/forms/TimeField';
import { useJournalForm } from '../../components/forms/useJournalForm';
import { editDrinkForm } from '../../journal/forms/drinkForms';
import { laterOf } from '../../journal/time/calendar';
import { clock } from '../../lib/clock';
import { format } from '../../lib/locale';
import { useActions, useJournalAsOpened, useJournalStore } from '../../store/hooks';
import { useOthersLike } from './useOthersLike';

const OWN_FIELDS = ['dayKey', 'time', 'half'];

export function EditDrink({ drink, onDelete, onClose }) {
  const { journal } = useJournalAsOpened();
  const today = useJournalStore((state) => state.today);
  const { editDrink } = useActions();
  const form = useJournalForm(() => editDrinkForm(journal, { drink, clock, format }));
  const { otherIds, alsoSwitch } = useOthersLike(drink, 'They keep their own day and times');
  const { dirtyFields } = useFormState({ control: form.control });
  const changesOthers =
    otherIds.length > 0 && Object.keys(dirtyFields).some((name) => !OWN_FIELDS.includes(name));

  return (
    <DrinkSheet
      title="Edit drink"
      saveLabel={changesOthers ? `Save ${1 + otherIds.length}` : 'Save'}
      deleteButton={{ testID: 'drink-form-delete', label: 'Delete this drink', onPress: onDelete }}
      after={alsoSwitch}
      form={form}
      journal={journal}
      onSave={(changes) => editDrink(drink.id, changes, otherIds)}
      onClose={onClose}
    >
      <FieldRow widths={[166, 114]}>
        <DayField form={form} today={today} lastDay={laterOf(today, drink.dayKey)} />
        <TimeField form={form} />
      </FieldRow>
    </DrinkSheet>
  );
}
