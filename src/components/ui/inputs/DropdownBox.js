// What a closed dropdown looks like.
import { View } from 'react-native';
import { AppIcon } from '../text/AppIcon';
import { AppText } from '../text/AppText';
import { useInputStyles } from './useInputStyles';

export function DropdownBox({ text, isFocused }) {
  const styles = useInputStyles();
  return (
    <View aria-hidden style={[styles.box, isFocused && styles.focused]}>
      <AppText style={styles.choice}>{text}</AppText>
      <AppIcon name="chevron-down" size={16} />
    </View>
  );
}
