// The weekly intention: off, or on with a number.
import { useWatch } from 'react-hook-form';
import { pluralise } from '../../journal/format';
import { ChoiceField } from '../forms/ChoiceField';
import { TypedField } from '../forms/TypedField';
import { OPTIONS } from './options';

export function IntentionFields({ form }) {
  const isOn = useWatch({ control: form.control, name: 'isOn' });
  return (
    <>
      <ChoiceField
        form={form}
        name="isOn"
        label="Show on Today"
        options={OPTIONS.isOn}
        hint="It sits beside the week's count, and does nothing else."
      />
      {isOn && (
        <TypedField
          testID="intention-value"
          form={form}
          name="intention"
          label="Drinks a week"
          keyboardType="number-pad"
          describe={(count) => count !== null && `${pluralise(count, 'drink')} a week`}
        />
      )}
    </>
  );
}
