// A button: amber for the main action, muted for the rest, solid ink for one that deletes.
import { ActivityIndicator, StyleSheet } from 'react-native';
import { DISABLED, radii, space } from '../../../theme/metrics';
import { paletteStyles, usePalette } from '../../../theme/PaletteProvider';
import { AppIcon } from '../text/AppIcon';
import { AppText } from '../text/AppText';
import { FittedText } from '../text/FittedText';
import { PressableScale } from './PressableScale';

const COLORS = { primary: 'onBrand', secondary: 'label', destructive: 'background' };

/**
 * While it `isBusy` a spinner stands in for its label, which keeps the button's size. The label of one
 * that `isInRow` shrinks rather than wraps.
 */
export function ActionButton({
  label,
  icon,
  kind = 'primary',
  isInRow,
  isBusy,
  disabled,
  style,
  ...props
}) {
  const [styles, palette] = [useStyles(), usePalette()];
  const color = COLORS[kind];
  const Label = isInRow ? FittedText : AppText;
  return (
    <PressableScale
      {...props}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[kind], disabled && DISABLED, style]}
    >
      {icon && !isBusy && <AppIcon name={icon} color={color} />}
      <Label kind="strong" color={color} centred style={[styles.label, isBusy && styles.hidden]}>
        {label}
      </Label>
      {isBusy && (
        <ActivityIndicator aria-hidden color={palette[color]} style={StyleSheet.absoluteFill} />
      )}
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
  hidden: { opacity: 0 },
}));
