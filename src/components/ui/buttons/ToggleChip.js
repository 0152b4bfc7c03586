// A chip that is on or off, perhaps with a `detail` beneath its label.
import { MIN_TOUCH_SIZE, space } from '../../../theme/metrics';
import { paletteStyles } from '../../../theme/PaletteProvider';
import { AppIcon } from '../text/AppIcon';
import { AppText } from '../text/AppText';
import { PressableScale } from './PressableScale';

export function ToggleChip({ label, detail, icon, isOn, style, ...props }) {
  const styles = useStyles();
  const color = isOn ? 'onBrand' : 'secondaryLabel';
  return (
    <PressableScale
      repeatable
      {...props}
      aria-checked={isOn}
      style={[styles.chip, isOn && styles.on, style]}
    >
      {icon && <AppIcon name={isOn ? icon : `${icon}-outline`} size={18} color={color} />}
      <AppText kind="small" color={color} centred style={styles.label}>
        {label}
        {detail && <AppText kind="note" color={color}>{`\n${detail}`}</AppText>}
      </AppText>
    </PressableScale>
  );
}

const useStyles = paletteStyles((palette) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space[8],
    paddingHorizontal: space[16],
    // Round at its usual height, and clear of its words when large text makes it taller.
    borderRadius: 25,
    backgroundColor: palette.muted,
  },
  on: { backgroundColor: palette.brand },
  label: { flexShrink: 1 },
}));
