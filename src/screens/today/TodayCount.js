// Today's count, and the time of its last drink.
import { TodaySummary } from '../../components/today/TodaySummary';
import { drinksOn } from '../../journal/drinks/dayIndex';
import { latestOf } from '../../journal/drinks/drinks';
import { rangeFigures } from '../../journal/figures/rangeFigures';
import { dayRange } from '../../journal/time/calendar';
import { format } from '../../lib/locale';
import { useJournal } from '../../store/hooks';

export function TodayCount(props) {
  const { journal, today } = useJournal();
  const figures = rangeFigures(journal, dayRange(today), today);
  const last = latestOf(drinksOn(journal.days, today));
  return (
    <TodaySummary
      {...props}
      count={figures.count}
      measure={format.measure(figures, journal.settings)}
      lastTime={last && format.time(last.loggedAt)}
    />
  );
}
