// The week's figures.
import { WeekTiles } from '../../components/today/WeekTiles';
import { weekFigures } from '../../journal/figures/rangeFigures';
import { useJournal } from '../useJournal';

export function ThisWeek(props) {
  const { journal, today } = useJournal();
  return (
    <WeekTiles
      {...props}
      week={weekFigures(journal, today)}
      intention={journal.settings.weeklyIntention}
    />
  );
}
