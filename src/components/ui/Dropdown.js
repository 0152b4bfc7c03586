// A choice from a long list of `{ value, label }`. The platform's own picker lies unseen over our
// box, which can then show a shorter `text` than the list does.
import { Picker } from '@react-native-picker/picker';
import { useMemo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { DropdownFace } from './DropdownFace';

export function Dropdown({ label, text, options, value, onChange, testID }) {
  const [isFocused, setFocused] = useState(false);
  const items = useMemo(
    () => options.map((option) => <Picker.Item key={option.value} {...option} />),
    [options],
  );
  return (
    <View>
      <DropdownFace text={text} isFocused={isFocused} />
      <Picker
        testID={testID}
        aria-label={label}
        prompt={label}
        selectedValue={value}
        onValueChange={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[StyleSheet.absoluteFill, styles.picker]}
      >
        {items}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  // TalkBack passes over a view that is wholly transparent.
  picker: { width: '100%', height: '100%', opacity: Platform.OS === 'android' ? 0.01 : 0 },
});
