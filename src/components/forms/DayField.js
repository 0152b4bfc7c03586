// A drink's day, which steps back without end and forward as far as `lastDay`.
import { useWatch } from 'react-hook-form';
import { addDays } from '../../journal/time/calendar';
import { dayLabel } from '../../journal/time/dateLabels';
import { ArrowStepper } from '../ui/buttons/ArrowStepper';

export function DayField({ form, today, lastDay }) {
  const dayKey = useWatch({ control: form.control, name: 'dayKey' });
  const step = (days) => form.change({ dayKey: addDays(dayKey, days) });
  return (
    <ArrowStepper
      testIDPrefix="drink-day"
      noun="day"
      title={dayLabel(dayKey, today)}
      onPrevious={() => step(-1)}
      onNext={dayKey < lastDay && (() => step(1))}
    />
  );
}
