// The weeks of a month, each by itself and never against another, with an average under the current ones.
import { View } from 'react-native';
import { recentAverageWeek } from '../../journal/figures/averageWeek';
import { weeksOfMonth } from '../../journal/figures/weeks';
import { joinWithDots, pluralise } from '../../journal/format';
import { isInRange, monthOf } from '../../journal/time/calendar';
import { rangeLabel } from '../../journal/time/dateLabels';
import { format } from '../../lib/locale';
import { RateWarning } from '../rates/RateWarning';
import { ListGroup } from '../ui/lists/ListGroup';
import { ListRow } from '../ui/lists/ListRow';
import { AverageWeek } from './AverageWeek';

export function WeekList({ journal, month, today, onOpenRates }) {
  const { settings } = journal;
  const weeks = weeksOfMonth(journal, month, today);
  const average = month === monthOf(today) && recentAverageWeek(journal, today);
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
      <RateWarning missing={week.spend.missing} endsRow onPress={onOpenRates} />
    </View>
  );

  return (
    <>
      <ListGroup title="Weeks">{weeks.map(renderWeek)}</ListGroup>
      {average && (
        <AverageWeek
          testID="week-average"
          title={`An average week, of the last ${average.weekCount}`}
          average={average}
          settings={settings}
        >
          <RateWarning missing={average.spend.missing} endsRow onPress={onOpenRates} />
        </AverageWeek>
      )}
    </>
  );
}
