// The Undo toast of the last tap.
import { useIsFocused } from '@react-navigation/native';
import { UndoToast } from '../../components/today/UndoToast';
import { format } from '../../lib/locale';
import { UNDO_MS } from '../../store/actions/tapActions';
import { useActions, useJournalStore } from '../../store/hooks';
import { useJustLogged } from './useJustLogged';

export function PendingUndo() {
  const logged = useJustLogged();
  const unit = useJournalStore((state) => state.journal.settings.volumeUnit);
  const { undo } = useActions();
  const isInSight = useIsFocused();
  return (
    <UndoToast
      drinkId={logged?.drinkId}
      text={logged && `Logged · ${format.drink(logged.drink, unit)}`}
      endsAt={logged?.expiresAt}
      duration={UNDO_MS}
      isInSight={isInSight}
      onUndo={undo}
    />
  );
}
