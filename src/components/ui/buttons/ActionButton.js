// A full-width button: amber for the main action, quiet for the rest, solid ink for one that deletes.
import { radii, space } from '../../../theme/metrics';
import { paletteStyles } from '../../../theme/PaletteProvider';
import { AppIcon } from '../text/AppIcon';
import { AppText } from '../text/AppText';
import { PressableScale } from './PressableScale';

const COLORS = { primary: 'onBrand', secondary: 'label', destructive: 'background' };

export function ActionButton({ label, icon, kind = 'primary', style, ...props }) {
  const styles = useStyles();
  return (
    <PressableScale {...props} style={[styles.button, styles[kind], style]}>
      {icon && <AppIcon name={icon} color={COLORS[kind]} />}
      <AppText kind="strong" color={COLORS[kind]} centred style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const useStyles = paletteStyles((palette) => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space[8],
    paddingHorizontal: space[16],
    paddingVertical: space[8],
    borderRadius: radii.medium,
  },
  primary: { backgroundColor: palette.brand },
  secondary: { backgroundColor: palette.muted },
  destructive: { backgroundColor: palette.label },
  label: { flexShrink: 1 },
}));
