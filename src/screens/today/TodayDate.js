// Today's date. Until noon, yesterday's count stands beside it, so that a night does not seem to vanish.
import { StyleSheet, View } from 'react-native';
import { PressableHighlight } from '../../components/ui/buttons/PressableHighlight';
import { AppIcon } from '../../components/ui/text/AppIcon';
import { FittedText } from '../../components/ui/text/FittedText';
import { drinksOn } from '../../journal/drinks/dayIndex';
import { dayLabel } from '../../journal/time/dateLabels';
import { dayJustEnded } from '../../journal/time/dayEnd';
import { useJournalStore } from '../../store/hooks';
import { MIN_TOUCH_SIZE, space } from '../../theme/metrics';

export function TodayDate({ onOpenDay }) {
  const today = useJournalStore((state) => state.today);
  const yesterday = useJournalStore((state) => dayJustEnded(state.now, state.today));
  const count = useJournalStore(
    ({ journal }) => yesterday && drinksOn(journal.days, yesterday).length,
  );

  return (
    <View style={styles.line}>
      <FittedText kind="note" color="tertiaryLabel">
        {dayLabel(today, today)}
      </FittedText>
      {count > 0 && (
        <PressableHighlight
          accessibilityHint="Opens yesterday's drinks"
          dims
          onPress={() => onOpenDay(yesterday)}
          style={[styles.line, styles.link]}
        >
          <FittedText testID="yesterday" kind="note">{`${count} yesterday`}</FittedText>
          <AppIcon name="chevron-forward" size={13} />
        </PressableHighlight>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  // Its target reaches above and below the line, and adds nothing to its height.
  link: {
    flexShrink: 1,
    height: MIN_TOUCH_SIZE,
    marginVertical: -MIN_TOUCH_SIZE / 2,
    paddingLeft: space[8],
  },
});
