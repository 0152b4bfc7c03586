// How many of the same drink to add.
import { useWatch } from 'react-hook-form';
import { clamp } from 'react-native-reanimated';
import { plainText } from '../../journal/forms/parseNumber';
import { DRINKS_AT_ONCE } from '../../journal/limits';
import { IconButton } from '../ui/buttons/IconButton';
import { InputField } from './InputField';

export function CountField({ form }) {
  const count = parseInt(plainText(useWatch({ control: form.control, name: 'count' })), 10) || 0;
  const [fewer, more] = [-1, 1].map((step) =>
    clamp(count + step, DRINKS_AT_ONCE.min, DRINKS_AT_ONCE.max),
  );
  const renderStep = (testID, icon, label, next) => (
    <IconButton
      testID={testID}
      icon={icon}
      label={label}
      repeatable
      disabled={next === count}
      onPress={() => form.change({ count: String(next) })}
    />
  );
  return (
    <InputField
      testID="drink-count"
      form={form}
      name="count"
      label="How many"
      keyboardType="number-pad"
      before={renderStep('drink-fewer', 'remove', 'One fewer', fewer)}
      after={renderStep('drink-more', 'add', 'One more', more)}
    />
  );
}
