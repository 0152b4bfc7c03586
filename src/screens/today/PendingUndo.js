// The Undo toast, listening for itself so that its coming and going does not redraw Today.
import { UndoToast } from '../../components/today/UndoToast';
import { format } from '../../lib/locale';
import { useActions, useStoreValue } from '../../store/context';
import { UNDO_MS } from '../../store/logging';

export function PendingUndo({ unit }) {
  const pendingUndo = useStoreValue((state) => state.pendingUndo);
  const { undo } = useActions();
  return (
    <UndoToast
      drinkId={pendingUndo?.drinkId}
      text={pendingUndo && `Logged · ${format.drink(pendingUndo.drink, unit)}`}
      duration={UNDO_MS}
      onUndo={undo}
    />
  );
}
