// The day's figures and the week's, each listening to the store for itself.
import { TodaySummary } from '../../components/today/TodaySummary';
import { WeekTiles } from '../../components/today/WeekTiles';
import { drinksOn } from '../../journal/drinks/dayIndex';
import { latestOf } from '../../journal/drinks/drinks';
import { rangeFigures } from '../../journal/figures/rangeFigures';
import { dayRange, weekRange } from '../../journal/time/calendar';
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

export function ThisWeek(props) {
  const { journal, today } = useJournal();
  return (
    <WeekTiles
      {...props}
      week={rangeFigures(journal, weekRange(today, journal.settings.weekStart), today)}
      intention={journal.settings.weeklyIntention}
    />
  );
}
