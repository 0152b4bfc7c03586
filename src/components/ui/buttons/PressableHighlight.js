// A press that changes its background, for the rows and cells that are too large or close to sink.
// One that `dims` fades instead, since it has no background of the card's to change.
import { Pressable } from 'react-native';
import { paletteStyles } from '../../../theme/PaletteProvider';
import { usePress } from './usePress';

export function PressableHighlight({ dims, style, ...props }) {
  const styles = useStyles();
  return (
    <Pressable
      {...usePress(props)}
      style={({ pressed }) => [style, pressed && (dims ? styles.dimmed : styles.highlighted)]}
    />
  );
}

const useStyles = paletteStyles((palette) => ({
  highlighted: { backgroundColor: palette.muted },
  dimmed: { opacity: 0.6 },
}));
