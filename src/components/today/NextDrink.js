// What the next tap will log. Pressing it is the visible way into the quick editor.
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { PressableScale } from '../ui/buttons/PressableScale';
import { AppText } from '../ui/text/AppText';
import { FittedText } from '../ui/text/FittedText';

export function NextDrink({ next, onPress }) {
  return (
    <PressableScale testID="next-drink" onPress={onPress} style={styles.line}>
      <FittedText kind="note" color="tertiaryLabel" centred>
        {`${next} · `}
        <AppText kind={null} color="brandLabel">
          log a different one
        </AppText>
      </FittedText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  line: { height: MIN_TOUCH_SIZE, alignSelf: 'stretch', justifyContent: 'center' },
});
