// The weeks of a month, each by itself and never against another, with an average under the current ones.
import { StyleSheet, View } from 'react-native';
import { averageWeek, weeksOfMonth } from '../../journal/figures/weeks';
import { inline, joinWithDots, pluralise } from '../../journal/format';
import { isInRange, monthOf } from '../../journal/time/calendar';
import { rangeLabel } from '../../journal/time/dateLabels';
import { format } from '../../lib/locale';
import { space } from '../../theme/metrics';
import { RateWarning } from '../rates/RateWarning';
import { ListGroup } from '../ui/lists/ListGroup';
import { ListRow } from '../ui/lists/ListRow';
import { AppText } from '../ui/text/AppText';

function averageText({ weekCount, total, count, spend }, settings) {
  const [drinks, alcohol, amount] = [
    `${format.number(count, 1, 1)} drinks`,
    format.alcohol(total, settings, weekCount),
    format.spend(spend),
  ].map(inline);
  return `In the last ${weekCount} full weeks, a week averaged ${drinks}, ${alcohol} and ${amount}.`;
}

export function WeekList({ journal, month, today, onOpenRates }) {
  const { settings } = journal;
  const weeks = weeksOfMonth(journal, month, today);
  const average = month === monthOf(today) && averageWeek(journal, today);
  if (weeks.length === 0) return null;

  const renderWeek = (week, index) => (
    <View key={index} testID={`week-row-${week.from}`}>
      <ListRow
        label={isInRange(today, week) ? 'This week' : rangeLabel(week, today)}
        labelKind="strong"
        note={joinWithDots(
          pluralise(week.count, 'drink'),
          format.alcohol(week, settings),
          pluralise(week.quietDays, 'quiet day'),
        )}
        value={format.spend(week.spend)}
      />
      <RateWarning missing={week.spend.missing} onPress={onOpenRates} style={styles.warning} />
    </View>
  );

  return (
    <View>
      <ListGroup title="Weeks">{weeks.map(renderWeek)}</ListGroup>
      {average && (
        <View style={styles.average}>
          <AppText testID="week-average" kind="note" color="tertiaryLabel">
            {averageText(average, settings)}
          </AppText>
          <RateWarning missing={average.spend.missing} onPress={onOpenRates} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { marginTop: -space[12], paddingHorizontal: space[12] },
  average: { paddingTop: space[8], paddingHorizontal: space[4] },
});
