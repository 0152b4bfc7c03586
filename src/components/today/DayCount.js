// Today's count, with what it comes to. Its height does not change, so a tap never moves the glass.
import { StyleSheet, View } from 'react-native';
import { nounFor } from '../../journal/format';
import { AppText } from '../ui/text/AppText';

export function DayCount({ count, measure, yesterday, style }) {
  return (
    <View style={[styles.tally, style]}>
      <AppText
        testID="today-count"
        kind="hero"
        tabular
        centred
        maxFontSizeMultiplier={1.2}
        style={styles.count}
      >
        {count}
      </AppText>
      <View style={styles.caption}>
        <AppText color="secondaryLabel" centred>
          {count === 0 ? 'Tap the glass to log one' : `${nounFor(count, 'drink')} today`}
        </AppText>
        {count > 0 && (
          <AppText testID="today-measure" kind="note" color="tertiaryLabel" centred>
            {measure}
          </AppText>
        )}
      </View>
      {yesterday > 0 && (
        <AppText kind="note" color="tertiaryLabel" centred>
          {`${yesterday} yesterday`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tally: { gap: 2 },
  // Digits have no descenders, so the line can give back some of its height.
  count: { marginBottom: -12 },
  caption: { minHeight: 38, gap: 2 },
});
