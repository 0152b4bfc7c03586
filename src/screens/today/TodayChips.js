// The shared chip, and Again beside it for a while after a different drink. The row's height is the
// same with Again as without, so the glass never moves.
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SharedChip } from '../../components/forms/SharedChip';
import { AgainButton } from '../../components/today/AgainButton';
import { useLargeText } from '../../components/ui/text/useLargeText';
import { drinkForAgain } from '../../journal/drinks/repeats';
import { useActions, useJournal, useJournalStore } from '../../store/hooks';
import { MIN_TOUCH_SIZE, space } from '../../theme/metrics';

// Again's two lines and its border, with text at its usual size.
const AGAIN_HEIGHT = 36;

function Again({ shared, ...props }) {
  const { journal, today } = useJournal();
  const now = useJournalStore((state) => state.now);
  const drink = drinkForAgain(journal, today, now);
  return (
    drink && (
      <AgainButton {...props} drink={{ ...drink, shared }} unit={journal.settings.volumeUnit} />
    )
  );
}

export function TodayChips() {
  const shared = useJournalStore((state) => state.isNextShared);
  const { logDrink, toggleShared } = useActions();
  const isStacked = useLargeText();
  const minHeight = Math.max(MIN_TOUCH_SIZE, AGAIN_HEIGHT * useWindowDimensions().fontScale);

  const chip = <SharedChip testID="free-chip" isOn={shared} onPress={toggleShared} />;
  return (
    <View style={styles.chips}>
      {isStacked && chip}
      <View style={[styles.row, { minHeight }]}>
        {!isStacked && chip}
        <Again
          shared={shared}
          onLog={logDrink}
          style={[styles.again, !isStacked && styles.beside]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { alignItems: 'center', gap: space[8], zIndex: 1 },
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space[8],
  },
  again: { flexGrow: 1, width: 110 },
  beside: { maxWidth: 170 },
});
