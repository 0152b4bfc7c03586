// A button that is only an icon.
import { StyleSheet } from 'react-native';
import { DISABLED, MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { AppIcon } from '../text/AppIcon';
import { PressableScale } from './PressableScale';

export function IconButton({ icon, label, disabled, style, ...props }) {
  return (
    <PressableScale
      {...props}
      aria-label={label}
      disabled={disabled}
      style={[styles.button, disabled && DISABLED, style]}
    >
      <AppIcon name={icon} size={24} color="label" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
