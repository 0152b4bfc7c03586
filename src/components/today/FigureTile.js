// One of the week's three figures.
import { View } from 'react-native';
import { radii, space } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { AppIcon } from '../ui/text/AppIcon';
import { AppText } from '../ui/text/AppText';

export function FigureTile({ icon, figure, label, isCompact, testID }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.tile}>
      {!isCompact && <AppIcon name={icon} size={17} color="brandLabel" />}
      <AppText testID={testID} kind="heading" tabular centred>
        {figure}
      </AppText>
      <AppText kind="note" color="tertiaryLabel" centred style={!isCompact && styles.roomy}>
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
    paddingVertical: space[12],
    paddingHorizontal: space[8],
    borderRadius: radii.medium,
    backgroundColor: palette.muted,
  },
  // Wider than most amounts, so that the three tiles come out equal.
  roomy: { minWidth: 76 },
}));
