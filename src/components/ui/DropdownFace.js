// What a closed dropdown looks like.
import { View } from 'react-native';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { useBoxStyles } from './useBoxStyles';

export function DropdownFace({ text, isFocused }) {
  const styles = useBoxStyles();
  return (
    <View aria-hidden style={[styles.box, isFocused && styles.focused]}>
      <AppText style={styles.choice}>{text}</AppText>
      <Glyph name="chevron-down" size={16} />
    </View>
  );
}
