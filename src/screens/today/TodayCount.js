// Today's count, and last night's through the small hours.
import { DayTally } from '../../components/today/DayTally';
import { addDays } from '../../journal/calendar';
import { drinksOn } from '../../journal/dayIndex';
import { format } from '../../lib/locale';
import { useJournal, useShownValue } from '../useJournal';

export function TodayCount({ style }) {
  const { journal, today } = useJournal();
  const isSmallHours = useShownValue((state) => state.isSmallHours);
  const drinks = drinksOn(journal.days, today);
  return (
    <DayTally
      count={drinks.length}
      measure={format.measure(drinks, journal.settings)}
      yesterday={isSmallHours ? drinksOn(journal.days, addDays(today, -1)).length : 0}
      style={style}
    />
  );
}
