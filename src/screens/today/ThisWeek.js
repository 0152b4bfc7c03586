// The week's figures.
import { WeekTiles } from '../../components/today/WeekTiles';
import { rangeFigures } from '../../journal/figures/rangeFigures';
import { weekRange } from '../../journal/time/calendar';
import { useJournal } from '../../store/hooks';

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
