// A chip that is on or off.
import { corner, space, TARGET } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Touch } from './Touch';

export function Pill({ label, icon, isOn, style, ...props }) {
  const styles = useStyles();
  const ink = isOn ? 'onBrand' : 'softInk';
  return (
    <Touch {...props} aria-checked={isOn} style={[styles.pill, isOn && styles.on, style]}>
      {icon && <Glyph name={isOn ? icon : `${icon}-outline`} size={18} ink={ink} />}
      <AppText kind="small" ink={ink} centred style={styles.label}>
        {label}
      </AppText>
    </Touch>
  );
}

const useStyles = paletteStyles((palette) => ({
  pill: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    paddingHorizontal: space.base,
    borderRadius: corner.round,
    backgroundColor: palette.well,
  },
  on: { backgroundColor: palette.brand },
  label: { flexShrink: 1 },
}));
