// How many of the same drink to add.
import { useWatch } from 'react-hook-form';
import { fieldValue } from '../../journal/forms/fields';
import { DRINKS_AT_ONCE, isWithin } from '../../journal/limits';
import { IconButton } from '../ui/buttons/IconButton';
import { InputField } from './InputField';

export function CountField({ form }) {
  const count = fieldValue(form.schema, 'count', useWatch({ control: form.control })) ?? 0;
  const renderStep = (testID, icon, label, next) => (
    <IconButton
      testID={testID}
      icon={icon}
      label={label}
      repeatable
      disabled={!isWithin(next, DRINKS_AT_ONCE)}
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
      before={renderStep('drink-fewer', 'remove', 'One fewer', count - 1)}
      after={renderStep('drink-more', 'add', 'One more', count + 1)}
    />
  );
}
