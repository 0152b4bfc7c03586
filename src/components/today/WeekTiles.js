// The week so far, which leads to the weeks before it. The intention is only ever a pair of numbers,
// in the same colour on either side of it.
import { StyleSheet, View } from 'react-native';
import { nounFor } from '../../journal/format';
import { format } from '../../lib/locale';
import { space } from '../../theme/metrics';
import { RateWarning } from '../rates/RateWarning';
import { PressableHighlight } from '../ui/buttons/PressableHighlight';
import { AppIcon } from '../ui/text/AppIcon';
import { AppText } from '../ui/text/AppText';
import { FittedText } from '../ui/text/FittedText';
import { FigureTile } from './FigureTile';

export function WeekTiles({ week, intention, isCompact, onOpenWeeks, onOpenRates }) {
  const tiles = [
    ['week-count', 'beer-outline', week.count, nounFor(week.count, 'Drink')],
    ['week-spend', 'wallet-outline', format.spend(week.spend), 'Spent'],
    ['week-quiet', 'moon-outline', week.quietDays, nounFor(week.quietDays, 'Quiet day')],
  ];
  return (
    <View>
      <PressableHighlight
        testID="open-weeks"
        accessibilityHint="Opens earlier weeks"
        dims
        onPress={onOpenWeeks}
        style={styles.week}
      >
        <View style={styles.head}>
          <AppText kind="section" color="tertiaryLabel">
            This week
          </AppText>
          <AppIcon name="chevron-forward" size={13} color="tertiaryLabel" />
          {intention !== null && (
            <FittedText
              testID="week-intention"
              kind="small"
              color="secondaryLabel"
              tabular
              style={styles.intention}
            >
              {`${week.count} of ${intention}`}
            </FittedText>
          )}
        </View>
        <View style={styles.tiles}>
          {tiles.map(([testID, icon, figure, label]) => (
            <FigureTile
              key={testID}
              testID={testID}
              icon={icon}
              isCompact={isCompact}
              figure={figure}
              label={label}
            />
          ))}
        </View>
      </PressableHighlight>
      <RateWarning
        missing={week.spend.missing}
        keepsItsPlace
        onPress={onOpenRates}
        style={styles.warning}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  week: { gap: space[8] },
  head: { flexDirection: 'row', alignItems: 'center', gap: space[4], paddingHorizontal: space[4] },
  intention: { flex: 1, textAlign: 'right' },
  tiles: { flexDirection: 'row', gap: space[8] },
  // Its target is taller than its words, and takes in the foot of the tiles.
  warning: { marginTop: -space[16], paddingTop: space[16], paddingHorizontal: space[4] },
});
