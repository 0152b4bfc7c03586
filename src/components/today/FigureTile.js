// One of the week's three figures.
import { View } from 'react-native';
import { corner, space } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { AppText } from '../ui/AppText';
import { Glyph } from '../ui/Glyph';

export function FigureTile({ icon, figure, label, isCompact, testID }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.tile}>
      {!isCompact && <Glyph name={icon} size={17} ink="brandInk" />}
      <AppText testID={testID} kind="heading" figure centred>
        {figure}
      </AppText>
      <AppText kind="note" ink="faintInk" centred style={!isCompact && styles.roomy}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  // A long amount widens its tile, and large text wraps the row, so that no figure is ever cut.
  tile: {
    flexGrow: 1,
    minWidth: '26%',
    maxWidth: '100%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.snug,
    paddingHorizontal: space.tight,
    borderRadius: corner.medium,
    backgroundColor: palette.well,
  },
  // Wider than most amounts, so that the three tiles come out equal.
  roomy: { minWidth: 76 },
}));
