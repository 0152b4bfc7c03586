// What the next tap will log. Pressing it is the visible way into the quick editor.
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { PressableScale } from '../ui/buttons/PressableScale';
import { AppText } from '../ui/text/AppText';

export function NextDrink({ next, onPress }) {
  return (
    <PressableScale testID="next-drink" onPress={onPress} style={styles.line}>
      <AppText kind="note" color="tertiaryLabel" centred>
        {`${next} · `}
        <AppText kind="note" color="brandLabel">
          hold to change
        </AppText>
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({ line: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' } });
