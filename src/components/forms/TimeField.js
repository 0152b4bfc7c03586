// A drink's time. Android has no keypad with both digits and letters, so am and pm have a button.
import { useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { plainTwelveHour, timeValues, withOtherHalf } from '../../journal/forms/drinkTime';
import { weekdayLabel } from '../../journal/time/dateLabels';
import { wallDay, wallTime } from '../../journal/time/timestamps';
import { format } from '../../lib/locale';
import { PressableScale } from '../ui/buttons/PressableScale';
import { InputChip } from '../ui/inputs/InputChip';
import { InputField } from './InputField';

function describe(loggedAt, { dayKey, time }) {
  const date = wallDay(loggedAt);
  if (date !== dayKey) return `${weekdayLabel(date)} ${format.time(loggedAt)}`;
  return time !== timeValues(wallTime(loggedAt), format).time && format.time(loggedAt);
}

function HalfOfDay({ form }) {
  const [time, chosen] = useWatch({ control: form.control, name: ['time', 'half'] });
  const values = { time, half: chosen };
  const { half } = plainTwelveHour(values);
  return (
    <PressableScale
      testID="drink-time-half"
      accessibilityHint="Switches am and pm"
      repeatable
      onPress={() => form.change(withOtherHalf(values))}
    >
      <InputChip text={half} />
    </PressableScale>
  );
}

export function TimeField({ form }) {
  return (
    <InputField
      testID="drink-time"
      form={form}
      name="time"
      label="Time"
      keyboardType={Platform.select({ android: 'decimal-pad', default: 'numbers-and-punctuation' })}
      after={!format.uses24HourClock && <HalfOfDay form={form} />}
      describe={describe}
    />
  );
}
