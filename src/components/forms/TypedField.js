// A field that is typed in. Beneath it, `describe` says what the text was understood as.
import { useController, useWatch } from 'react-hook-form';
import { AppTextInput } from '../ui/inputs/AppTextInput';
import { FieldFrame } from '../ui/inputs/FieldFrame';

export function TypedField({ form, name, label, describe, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  const values = useWatch({ control: form.control });
  const reading = form.readers[name](values);
  return (
    <FieldFrame
      label={label}
      hint={reading.error ? null : describe(reading.value, values)}
      error={fieldState.error?.message}
    >
      <AppTextInput
        {...props}
        ref={ref}
        label={label}
        value={value}
        isInvalid={fieldState.invalid}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </FieldFrame>
  );
}
