// The platform's own picker, transparent and as large as its parent.
import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet } from 'react-native';

export function UnseenPicker({ label, options, value, onChange, ...props }) {
  return (
    <Picker
      {...props}
      aria-label={label}
      prompt={label}
      selectedValue={value}
      onValueChange={onChange}
      style={[StyleSheet.absoluteFill, styles.picker]}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
}

const styles = StyleSheet.create({
  // TalkBack passes over a view that is wholly transparent.
  picker: { width: '100%', height: '100%', opacity: Platform.OS === 'android' ? 0.01 : 0 },
});
