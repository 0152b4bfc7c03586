// What a closed dropdown looks like, by itself or, if it `isInline`, inside a text input.
import { View } from 'react-native';
import { AppIcon } from '../text/AppIcon';
import { AppText } from '../text/AppText';
import { InputChip } from './InputChip';
import { useInputStyles } from './useInputStyles';

export function DropdownBox({ text, isInline, isFocused }) {
  const styles = useInputStyles();
  const focus = isFocused && styles.focused;
  if (isInline) return <InputChip aria-hidden text={text} icon="chevron-down" style={focus} />;
  return (
    <View aria-hidden style={[styles.box, focus]}>
      <AppText style={styles.choice}>{text}</AppText>
      <AppIcon name="chevron-down" size={16} />
    </View>
  );
}
