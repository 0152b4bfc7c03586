// Today's count, with what it comes to. Every line keeps its room, so a tap never moves the glass.
import { StyleSheet, View } from 'react-native';
import { nounFor } from '../../journal/format';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { PressableHighlight } from '../ui/buttons/PressableHighlight';
import { AppIcon } from '../ui/text/AppIcon';
import { FittedText } from '../ui/text/FittedText';
import { FixedLine } from '../ui/text/FixedLine';

export function TodaySummary({ count, measure, lastTime, isCompact, onOpenDay, style }) {
  const hero = { kind: isCompact ? 'compactHero' : 'hero', maxFontSizeMultiplier: 1.2 };
  const noun = `${nounFor(count, 'drink')} today`;
  const last = `last at ${lastTime}`;
  const caption = isCompact ? [noun, last] : [`${noun} · ${last}`];

  const lines = (
    <>
      {caption.map((words, index) => (
        <FixedLine key={index}>
          <FittedText color="secondaryLabel">
            {count > 0 ? words : index === 0 && 'Tap the glass to log one'}
          </FittedText>
          {count > 0 && index === caption.length - 1 && (
            <AppIcon name="chevron-forward" size={15} />
          )}
        </FixedLine>
      ))}
      <FixedLine kind="note">
        {count > 0 && (
          <FittedText testID="today-measure" kind="note" color="tertiaryLabel">
            {measure}
          </FittedText>
        )}
      </FixedLine>
    </>
  );

  return (
    <View style={style}>
      <FixedLine {...hero} style={styles.count}>
        <FittedText {...hero} testID="today-count" tabular>
          {count}
        </FittedText>
      </FixedLine>
      {count > 0 ? (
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
});
