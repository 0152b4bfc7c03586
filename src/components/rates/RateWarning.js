// Names the currencies that a converted figure leaves out, and leads to the rates editor.
import { StyleSheet } from 'react-native';
import { space, TARGET } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Glyph } from '../ui/Glyph';
import { Touch } from '../ui/Touch';

export function RateWarning({ missing, onPress, style, testID = 'rate-warning' }) {
  if (missing.length === 0) return null;
  return (
    <Touch
      onPress={onPress}
      accessibilityHint="Opens exchange rates"
      style={[styles.warning, style]}
    >
      <Glyph name="swap-horizontal" size={16} ink="brandInk" />
      <AppText testID={testID} kind="small" ink="brandInk" style={styles.text}>
        {`Rate missing for ${missing.join(', ')} — excluded`}
      </AppText>
      <Glyph name="chevron-forward" size={16} ink="brandInk" />
    </Touch>
  );
}

const styles = StyleSheet.create({
  warning: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.tight },
  text: { flex: 1 },
});
