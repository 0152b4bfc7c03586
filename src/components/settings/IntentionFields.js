// The weekly intention: off, or on with a number.
import { useWatch } from 'react-hook-form';
import { InputField } from '../forms/InputField';
import { SwitchRow } from '../ui/inputs/SwitchRow';
import { AppText } from '../ui/text/AppText';

export function IntentionFields({ form }) {
  const isOn = useWatch({ control: form.control, name: 'isOn' });
  return (
    <>
      <AppText kind="note" color="tertiaryLabel" centred>
        {"It sits beside the week's count, and does nothing else."}
      </AppText>
      <SwitchRow
        testID="intention-on"
        label="Show on Today"
        value={isOn}
        onChange={(value) => form.change({ isOn: value })}
      />
      {isOn && (
        <InputField
          testID="intention-value"
          form={form}
          name="intention"
          label="Drinks a week"
          keyboardType="number-pad"
        />
      )}
    </>
  );
}
