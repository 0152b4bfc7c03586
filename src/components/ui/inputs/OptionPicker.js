// The platform's own picker, over `{ value, label }` options.
import { Picker } from '@react-native-picker/picker';

export function OptionPicker({ options, value, onChange, ...props }) {
  return (
    // A browser reports every value as text, so the choice is taken by its place.
    <Picker
      {...props}
      selectedValue={value}
      onValueChange={(_, index) => onChange(options[index].value)}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
}
