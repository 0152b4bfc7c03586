// A card on the page.
import { View } from 'react-native';
import { corner } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';

export function Panel({ style, ...props }) {
  const styles = useStyles();
  return <View {...props} style={[styles.panel, style]} />;
}

const useStyles = paletteStyles((palette) => ({
  panel: {
    overflow: 'hidden',
    borderRadius: corner.medium,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
}));
