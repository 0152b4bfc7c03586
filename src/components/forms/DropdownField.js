// A field with a list of `{ value, label }` options.
import { useWatch } from 'react-hook-form';
import { Dropdown } from '../ui/inputs/Dropdown';
import { FieldFrame } from '../ui/inputs/FieldFrame';

export function DropdownField({ form, name, label, options, hint, testID }) {
  const value = useWatch({ control: form.control, name });
  return (
    <FieldFrame label={label} hint={hint}>
      <Dropdown
        testID={testID}
        label={label}
        text={options.find((option) => option.value === value).label}
        options={options}
        value={value}
        onChange={(chosen) => form.change({ [name]: chosen })}
      />
    </FieldFrame>
  );
}
