// Today's count, with what it comes to. Every line keeps its room, so a tap never moves the glass.
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { nounFor } from '../../journal/format';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { PressableHighlight } from '../ui/buttons/PressableHighlight';
import { AppIcon } from '../ui/text/AppIcon';
import { AppText } from '../ui/text/AppText';
import { FittedText } from '../ui/text/FittedText';

const TWO_LINES = 32;

function captionOf(count, lastTime, isCompact) {
  if (count === 0) return { below: 'Tap the glass to log one' };
  const [noun, last] = [`${nounFor(count, 'drink')} today`, `last at ${lastTime}`];
  return isCompact ? { above: noun, below: last } : { below: `${noun} · ${last}` };
}

export function TodaySummary({ count, measure, lastTime, isCompact, onOpenDay, style }) {
  const { above, below } = captionOf(count, lastTime, isCompact);
  const hasDrinks = count > 0;
  // Beside the glass, one line would have to shrink too far.
  const Measure = isCompact ? AppText : FittedText;
  const minHeight = TWO_LINES * useWindowDimensions().fontScale;
  const lines = (
    <>
      {isCompact && (
        <FittedText color="secondaryLabel" centred>
          {above}
        </FittedText>
      )}
      <View style={styles.link}>
        <FittedText color="secondaryLabel">{below}</FittedText>
        {hasDrinks && <AppIcon name="chevron-forward" size={15} />}
      </View>
      <Measure
        testID="today-measure"
        kind="note"
        color="tertiaryLabel"
        centred
        style={isCompact && { minHeight }}
      >
        {hasDrinks && measure}
      </Measure>
    </>
  );

  return (
    <View style={style}>
      <FittedText
        testID="today-count"
        kind={isCompact ? 'compactHero' : 'hero'}
        tabular
        centred
        maxFontSizeMultiplier={1.2}
        style={styles.count}
      >
        {count}
      </FittedText>
      {hasDrinks ? (
        <PressableHighlight
          testID="today-last"
          accessibilityHint="Opens today's drinks"
          dims
          onPress={onOpenDay}
          style={styles.caption}
        >
          {lines}
        </PressableHighlight>
      ) : (
        <View style={styles.caption}>{lines}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Digits have no descenders, so the line can give back some of its height.
  count: { marginBottom: -10 },
  caption: { minHeight: MIN_TOUCH_SIZE, gap: 2 },
  link: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});
