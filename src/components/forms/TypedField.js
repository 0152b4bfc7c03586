// A field that is typed in. Beneath it, `describe` says what the text was understood as.
import { useController, useWatch } from 'react-hook-form';
import { InputBox } from '../ui/InputBox';
import { Labelled } from '../ui/Labelled';

export function TypedField({ form, name, label, describe, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  const values = useWatch({ control: form.control });
  const reading = form.readers[name](values);
  return (
    <Labelled
      label={label}
      hint={reading.error ? null : describe(reading.value, values)}
      error={fieldState.error?.message}
    >
      <InputBox
        {...props}
        ref={ref}
        label={label}
        value={value}
        isRefused={fieldState.invalid}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </Labelled>
  );
}
