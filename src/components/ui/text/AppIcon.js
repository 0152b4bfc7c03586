// An Ionicon, drawn as the one character that it is: its font is loaded before any screen, so no icon
// need check on it. It is decoration: the control around it carries the label.
import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, Text } from 'react-native';
import { usePalette } from '../../../theme/PaletteProvider';

export function AppIcon({ name, size = 20, color = 'secondaryLabel' }) {
  const style = [styles.icon, { fontSize: size, color: usePalette()[color] }];
  return (
    <Text aria-hidden allowFontScaling={false} style={style}>
      {String.fromCharCode(Ionicons.glyphMap[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
});
