// A press that changes its background, for the rows and cells that are too large or close to sink.
import { Pressable } from 'react-native';
import { paletteStyles } from '../../../theme/PaletteProvider';
import { usePress } from './usePress';

export function PressableHighlight({ onPress, role = 'button', style, pressedStyle, ...props }) {
  const styles = useStyles();
  return (
    <Pressable
      {...props}
      role={role}
      onPress={usePress(onPress)}
      style={({ pressed }) => [style, pressed && (pressedStyle ?? styles.pressed)]}
    />
  );
}

const useStyles = paletteStyles((palette) => ({ pressed: { backgroundColor: palette.muted } }));
