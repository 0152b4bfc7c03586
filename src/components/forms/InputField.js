// A field that is typed in. Where it adds something, `describe` says what the text was understood as.
import { useController, useWatch } from 'react-hook-form';
import { fieldValue } from '../../journal/forms/fields';
import { AppTextInput } from '../ui/inputs/AppTextInput';
import { FieldFrame } from '../ui/inputs/FieldFrame';

export function InputField({ form, name, label, describe, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value: text, onBlur } = field;
  const values = useWatch({ control: form.control });
  const value = describe && fieldValue(form.schema, name, values);
  return (
    <FieldFrame
      label={label}
      hint={value !== undefined && describe(value, values)}
      error={fieldState.error?.message}
    >
      <AppTextInput
        {...props}
        ref={ref}
        label={label}
        value={text}
        isInvalid={fieldState.invalid}
        onChangeText={(typed) => form.change({ [name]: typed })}
        onBlur={onBlur}
      />
    </FieldFrame>
  );
}
