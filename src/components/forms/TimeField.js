// A drink's time. Android has no keypad with both digits and letters, so am and pm have a button.
import { useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { otherHalfOfDay, parseTime } from '../../journal/forms/parseTime';
import { format } from '../../lib/locale';
import { IconButton } from '../ui/buttons/IconButton';
import { InputField } from './InputField';

export function TimeField({ form }) {
  const text = useWatch({ control: form.control, name: 'time' });
  const { value: typed } = parseTime(text);
  const swap = (
    <IconButton
      testID="drink-time-half"
      icon="swap-vertical"
      label="Switch am and pm"
      repeatable
      disabled={!typed}
      onPress={() => form.change({ time: format.clockTime(otherHalfOfDay(typed)) })}
    />
  );
  return (
    <InputField
      testID="drink-time"
      form={form}
      name="time"
      label="Time"
      keyboardType={Platform.select({ android: 'decimal-pad', default: 'numbers-and-punctuation' })}
      after={!format.uses24HourClock && swap}
      describe={(time) => text !== format.clockTime(time) && format.clockTime(time)}
    />
  );
}
