// Today's count, and the time of its last drink.
import { TodaySummary } from '../../components/today/TodaySummary';
import { drinksOn } from '../../journal/drinks/dayIndex';
import { inTimeOrder } from '../../journal/drinks/drinks';
import { measuresOf } from '../../journal/drinks/measures';
import { format } from '../../lib/locale';
import { useJournal } from '../../store/hooks';

export function TodayCount(props) {
  const { journal, today } = useJournal();
  const drinks = inTimeOrder(drinksOn(journal.days, today));
  return (
    <TodaySummary
      {...props}
      count={drinks.length}
      measure={format.measure(measuresOf(drinks), journal.settings)}
      lastTime={drinks.length > 0 && format.time(drinks.at(-1).loggedAt)}
    />
  );
}
