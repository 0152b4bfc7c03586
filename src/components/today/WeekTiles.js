// The week so far. The intention is only ever a pair of numbers, in the same ink on either side of it.
import { StyleSheet, View } from 'react-native';
import { nounFor } from '../../journal/format';
import { format } from '../../lib/locale';
import { space } from '../../theme/metrics';
import { RateWarning } from '../rates/RateWarning';
import { AppText } from '../ui/text/AppText';
import { FigureTile } from './FigureTile';

export function WeekTiles({ week, intention, isCompact, onOpenRates }) {
  const tiles = [
    ['week-count', 'beer-outline', week.count, nounFor(week.count, 'Drink')],
    ['week-spend', 'wallet-outline', format.spend(week.spend), 'Spent'],
    ['week-quiet', 'moon-outline', week.quietDays, nounFor(week.quietDays, 'Quiet day')],
  ];
  return (
    <View style={styles.week}>
      <View style={styles.head}>
        <AppText role="heading" aria-level={2} kind="section" color="tertiaryLabel">
          This week
        </AppText>
        {intention !== null && (
          <AppText testID="week-intention" kind="small" color="secondaryLabel" tabular>
            {`${week.count} of ${intention}`}
          </AppText>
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
      <RateWarning missing={week.spend.missing} onPress={onOpenRates} style={styles.warning} />
    </View>
  );
}

const styles = StyleSheet.create({
  week: { gap: space[8] },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space[4],
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space[8] },
  // Its target is taller than its words, and takes in the gaps around it.
  warning: { marginVertical: -space[8] },
});
