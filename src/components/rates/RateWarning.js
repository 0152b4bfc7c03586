// Names the currencies that a converted figure leaves out, and leads to the rates editor.
import { StyleSheet, View } from 'react-native';
import { rateWarningText } from '../../journal/format';
import { MIN_TOUCH_SIZE, space } from '../../theme/metrics';
import { PressableScale } from '../ui/buttons/PressableScale';
import { AppIcon } from '../ui/text/AppIcon';
import { AppText } from '../ui/text/AppText';
import { FittedText } from '../ui/text/FittedText';

// More codes than this would shrink one line below 11 points on the narrowest phone.
const CODES_IN_A_LINE = 3;

/**
 * One that `keepsItsPlace` is a single line, whose room stays when there is nothing to say. One that
 * `endsRow` is tucked under the row of a card that it speaks of.
 */
export function RateWarning({
  missing,
  keepsItsPlace,
  endsRow,
  onPress,
  style,
  testID = 'rate-warning',
}) {
  if (missing.length === 0)
    return keepsItsPlace && <View style={[styles.fixed, styles.empty, style]} />;
  const Words = keepsItsPlace ? FittedText : AppText;
  const isCounted = keepsItsPlace && missing.length > CODES_IN_A_LINE;
  return (
    <PressableScale
      onPress={onPress}
      aria-label={rateWarningText(missing)}
      accessibilityHint="Opens exchange rates"
      style={[styles.warning, keepsItsPlace && styles.fixed, endsRow && styles.tucked, style]}
    >
      <AppIcon name="swap-horizontal" size={14} color="brandLabel" />
      <Words testID={testID} kind="small" color="brandLabel" style={styles.text}>
        {rateWarningText(isCounted ? [`${missing.length} currencies`] : missing)}
      </Words>
      {!keepsItsPlace && <AppIcon name="chevron-forward" size={14} color="brandLabel" />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  warning: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: space[4] },
  fixed: { height: MIN_TOUCH_SIZE },
  empty: { pointerEvents: 'none' },
  tucked: { marginTop: -space[12], paddingHorizontal: space[12] },
  text: { flex: 1 },
});
