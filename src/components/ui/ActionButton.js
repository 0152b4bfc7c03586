// A full-width button: amber for the main action, quiet for the rest, solid ink for one that deletes.
import { corner, space } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Touch } from './Touch';

const INKS = { main: 'onBrand', quiet: 'ink', final: 'page' };

export function ActionButton({ label, icon, weight = 'main', style, ...props }) {
  const styles = useStyles();
  return (
    <Touch {...props} style={[styles.button, styles[weight], style]}>
      {icon && <Glyph name={icon} ink={INKS[weight]} />}
      <AppText kind="strong" ink={INKS[weight]} centred style={styles.label}>
        {label}
      </AppText>
    </Touch>
  );
}

const useStyles = paletteStyles((palette) => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    paddingHorizontal: space.base,
    paddingVertical: space.tight,
    borderRadius: corner.medium,
  },
  main: { backgroundColor: palette.brand },
  quiet: { backgroundColor: palette.well },
  final: { backgroundColor: palette.ink },
  label: { flexShrink: 1 },
}));
