// The platform's own picker, transparent and as large as its parent.
import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

export function TransparentPicker({ label, text, listOptions, value, onChange, ...props }) {
  // Fixed while it is on screen: a list that reorders under a native picker moves its selection.
  const [options] = useState(listOptions);
  return (
    <Picker
      {...props}
      aria-label={label}
      // Android's picker drops `aria-label`.
      accessibilityLabel={`${label}: ${text}`}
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
  picker: Platform.select({
    // TalkBack passes over a view that is wholly transparent.
    android: { opacity: 0.01 },
    web: { width: '100%', height: '100%', opacity: 0 },
  }),
});
