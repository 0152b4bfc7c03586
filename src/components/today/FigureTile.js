// One of the week's three figures.
import { radii, space } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { PressableHighlight } from '../ui/buttons/PressableHighlight';
import { AppIcon } from '../ui/text/AppIcon';
import { FittedText } from '../ui/text/FittedText';

export function FigureTile({ icon, figure, label, isCompact, onPress, testID }) {
  const styles = useStyles();
  // The tiles are equal until an amount is long, which widens its own before it has to shrink.
  const flex = Math.min(2, Math.max(1, String(figure).length / 7));
  return (
    <PressableHighlight
      dims
      onPress={onPress}
      style={[styles.tile, isCompact && styles.compact, { flex }]}
    >
      {!isCompact && <AppIcon name={icon} size={17} color="brandLabel" />}
      <FittedText testID={testID} kind="heading" tabular centred style={styles.line}>
        {figure}
      </FittedText>
      <FittedText kind="note" color="tertiaryLabel" centred style={styles.line}>
        {label}
      </FittedText>
    </PressableHighlight>
  );
}

const useStyles = paletteStyles((palette) => ({
  tile: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: space[12],
    paddingHorizontal: space[4],
    borderRadius: radii.medium,
    backgroundColor: palette.muted,
  },
  compact: { paddingVertical: space[8] },
  line: { alignSelf: 'stretch' },
}));
