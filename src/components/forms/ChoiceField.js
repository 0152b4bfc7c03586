// A field with a few options.
import { useWatch } from 'react-hook-form';
import { ChoiceBar } from '../ui/inputs/ChoiceBar';
import { FieldFrame } from '../ui/inputs/FieldFrame';

export function ChoiceField({ form, name, label, options, hint }) {
  const value = useWatch({ control: form.control, name });
  return (
    <FieldFrame label={label} hint={hint}>
      <ChoiceBar
        label={label}
        options={options}
        value={value}
        onChange={(chosen) => form.change({ [name]: chosen })}
      />
    </FieldFrame>
  );
}
