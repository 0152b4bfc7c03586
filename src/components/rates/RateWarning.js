// Names the currencies that a converted figure leaves out, and leads to the rates editor.
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, space } from '../../theme/metrics';
import { PressableScale } from '../ui/buttons/PressableScale';
import { AppIcon } from '../ui/text/AppIcon';
import { AppText } from '../ui/text/AppText';

export function RateWarning({ missing, onPress, style, testID = 'rate-warning' }) {
  if (missing.length === 0) return null;
  return (
    <PressableScale
      onPress={onPress}
      accessibilityHint="Opens exchange rates"
      style={[styles.warning, style]}
    >
      <AppIcon name="swap-horizontal" size={16} color="brandLabel" />
      <AppText testID={testID} kind="small" color="brandLabel" style={styles.text}>
        {`Rate missing for ${missing.join(', ')} — excluded`}
      </AppText>
      <AppIcon name="chevron-forward" size={16} color="brandLabel" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  warning: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: space[8] },
  text: { flex: 1 },
});
