// The hour at which the day ends, and what saving it will do to the drinks already logged.
import { useWatch } from 'react-hook-form';
import { drinksGoingBack } from '../../journal/drinks/history';
import { pluralise } from '../../journal/format';
import { dayLabel } from '../../journal/time/dateLabels';
import { DropdownField } from '../forms/DropdownField';
import { OPTIONS } from './options';

export function DayEndField({ form, journal, now }) {
  const dayEndsAt = useWatch({ control: form.control, name: 'dayEndsAt' });
  const { drinks, dayKey } = drinksGoingBack(journal, { dayEndsAt }, now);
  const outcome =
    drinks.length > 0
      ? `Today goes back to ${dayLabel(dayKey, dayKey)}, and the ${pluralise(drinks.length, 'drink')} since midnight will move with it.`
      : 'Drinks already logged stay where they are.';

  return (
    <DropdownField
      testID="day-end"
      form={form}
      name="dayEndsAt"
      label="Hour"
      options={OPTIONS.dayEndsAt}
      hint={`A drink before this hour counts towards the evening before. ${outcome}`}
    />
  );
}
