// A field with a few options.
import { useWatch } from 'react-hook-form';
import { Labelled } from '../ui/Labelled';
import { OneOf } from '../ui/OneOf';

export function ChoiceField({ form, name, label, options, hint }) {
  const value = useWatch({ control: form.control, name });
  return (
    <Labelled label={label} hint={hint}>
      <OneOf
        label={label}
        options={options}
        value={value}
        onChange={(chosen) => form.change({ [name]: chosen })}
      />
    </Labelled>
  );
}
