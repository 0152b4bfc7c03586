// A drink's day, which steps back without end and forward as far as `lastDay`.
import { useWatch } from 'react-hook-form';
import { addDays } from '../../journal/time/calendar';
import { shortDayLabel } from '../../journal/time/dateLabels';
import { ArrowStepper } from '../ui/buttons/ArrowStepper';
import { FieldFrame } from '../ui/inputs/FieldFrame';
import { useInputStyles } from '../ui/inputs/useInputStyles';

export function DayField({ form, today, lastDay }) {
  const styles = useInputStyles();
  const dayKey = useWatch({ control: form.control, name: 'dayKey' });
  const step = (days) => form.change({ dayKey: addDays(dayKey, days) });
  return (
    <FieldFrame label="Day">
      <ArrowStepper
        testIDPrefix="drink-day"
        noun="day"
        title={shortDayLabel(dayKey, today)}
        onPrevious={() => step(-1)}
        onNext={dayKey < lastDay && (() => step(1))}
        style={[styles.box, styles.flushLeft, styles.flushRight]}
      />
    </FieldFrame>
  );
}
