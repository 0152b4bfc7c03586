// What the next tap will log. Pressing it is the visible way into the quick editor.
import { StyleSheet } from 'react-native';
import { TARGET } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Touch } from '../ui/Touch';

export function NextDrink({ next, onPress }) {
  return (
    <Touch testID="next-drink" onPress={onPress} style={styles.line}>
      <AppText kind="note" ink="faintInk" centred>
        {`${next} · `}
        <AppText kind="note" ink="brandInk">
          hold to change
        </AppText>
      </AppText>
    </Touch>
  );
}

const styles = StyleSheet.create({ line: { minHeight: TARGET, justifyContent: 'center' } });
