// Names the currencies that a converted figure leaves out, and leads to the rates editor.
import { StyleSheet, View } from 'react-native';
import { rateWarningText } from '../../journal/format';
import { MIN_TOUCH_SIZE, space } from '../../theme/metrics';
import { PressableScale } from '../ui/buttons/PressableScale';
import { AppIcon } from '../ui/text/AppIcon';
import { AppText } from '../ui/text/AppText';
import { FittedText } from '../ui/text/FittedText';

/** One that `keepsItsPlace` is a single line, whose room stays when there is nothing to say. */
export function RateWarning({ missing, keepsItsPlace, onPress, style, testID = 'rate-warning' }) {
  if (missing.length === 0)
    return keepsItsPlace && <View style={[styles.fixed, styles.empty, style]} />;
  const Words = keepsItsPlace ? FittedText : AppText;
  return (
    <PressableScale
      onPress={onPress}
      accessibilityHint="Opens exchange rates"
      style={[styles.warning, keepsItsPlace && styles.fixed, style]}
    >
      <AppIcon name="swap-horizontal" size={16} color="brandLabel" />
      <Words testID={testID} kind="small" color="brandLabel" style={styles.text}>
        {rateWarningText(missing)}
      </Words>
      <AppIcon name="chevron-forward" size={16} color="brandLabel" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  warning: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: space[8] },
  fixed: { height: MIN_TOUCH_SIZE },
  empty: { pointerEvents: 'none' },
  text: { flex: 1 },
});
