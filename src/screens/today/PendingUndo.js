// The Undo toast of the last tap.
import { UndoToast } from '../../components/today/UndoToast';
import { format } from '../../lib/locale';
import { useActions } from '../../store/context';
import { UNDO_MS } from '../../store/logging';
import { useShownValue } from '../useJournal';
import { useJustLogged } from './useJustLogged';

export function PendingUndo() {
  const logged = useJustLogged();
  const unit = useShownValue((state) => state.journal.settings.volumeUnit);
  const { undo } = useActions();
  return (
    <UndoToast
      drinkId={logged?.drinkId}
      text={logged && `Logged · ${format.drink(logged.drink, unit)}`}
      endsAt={logged?.expiresAt}
      duration={UNDO_MS}
      onUndo={undo}
    />
  );
}
