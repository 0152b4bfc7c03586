// Today's date, and last night's count through the small hours, so that it does not seem to vanish.
import { AppText } from '../../components/ui/text/AppText';
import { FittedText } from '../../components/ui/text/FittedText';
import { drinksOn } from '../../journal/drinks/dayIndex';
import { dayLabel } from '../../journal/time/dateLabels';
import { useJournalStore } from '../../store/hooks';

const lastNightsCount = ({ journal, lastNight }) =>
  lastNight ? drinksOn(journal.days, lastNight).length : 0;

export function TodayDate() {
  const today = useJournalStore((state) => state.today);
  const yesterday = useJournalStore(lastNightsCount);
  return (
    <FittedText kind="note" color="tertiaryLabel">
      {dayLabel(today, today)}
      {yesterday > 0 && ' · '}
      {yesterday > 0 && <AppText kind={null}>{`${yesterday} yesterday`}</AppText>}
    </FittedText>
  );
}
