// Today's count, and last night's through the small hours.
import { DayCount } from '../../components/today/DayCount';
import { drinksOn } from '../../journal/drinks/dayIndex';
import { measuresOf } from '../../journal/drinks/measures';
import { addDays } from '../../journal/time/calendar';
import { format } from '../../lib/locale';
import { useJournal, useJournalStore } from '../../store/hooks';

export function TodayCount({ style }) {
  const { journal, today } = useJournal();
  const isSmallHours = useJournalStore((state) => state.isSmallHours);
  const drinks = drinksOn(journal.days, today);
  return (
    <DayCount
      count={drinks.length}
      measure={format.measure(measuresOf(drinks), journal.settings)}
      yesterday={isSmallHours ? drinksOn(journal.days, addDays(today, -1)).length : 0}
      style={style}
    />
  );
}
