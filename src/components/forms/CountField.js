// How many of the same drink to add.
import { useWatch } from 'react-hook-form';
import { steppedCount } from '../../journal/forms/drinkForms';
import { format } from '../../lib/locale';
import { IconButton } from '../ui/buttons/IconButton';
import { InputField } from './InputField';

export function CountField({ form }) {
  const text = useWatch({ control: form.control, name: 'count' });
  const renderStep = (testID, icon, label, count) => (
    <IconButton
      testID={testID}
      icon={icon}
      label={label}
      repeatable
      disabled={!count}
      onPress={() => form.change({ count })}
    />
  );
  return (
    <InputField
      testID="drink-count"
      form={form}
      name="count"
      label="How many"
      keyboardType="number-pad"
      before={renderStep('drink-fewer', 'remove', 'One fewer', steppedCount(text, -1, format))}
      after={renderStep('drink-more', 'add', 'One more', steppedCount(text, 1, format))}
    />
  );
}
