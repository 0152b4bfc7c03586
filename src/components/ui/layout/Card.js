// A card on the background.
import { View } from 'react-native';
import { radii } from '../../../theme/metrics';
import { paletteStyles } from '../../../theme/PaletteProvider';

export function Card({ style, ...props }) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, style]} />;
}

const useStyles = paletteStyles((palette) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
}));
