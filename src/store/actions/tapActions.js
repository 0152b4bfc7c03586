// The tap, the shared chip and Undo.
import { newDrink, usualDetails } from '../../journal/drinks/drinks';
import { instantOf } from '../../journal/time/timestamps';
import { withDrinks, withoutDrink } from '../journalChanges';

export const UNDO_MS = 5000;

export function createTapActions({ get, set, clock, newId, queue, toasts, dayClock }) {
  let undoTimer;

  function endUndo() {
    clearTimeout(undoTimer);
    set({ pendingUndo: null });
  }

  function offerUndo(drink, now) {
    clearTimeout(undoTimer);
    undoTimer = setTimeout(endUndo, UNDO_MS);
    set({ pendingUndo: { drinkId: drink.id, drink, expiresAt: instantOf(now) + UNDO_MS } });
  }

  // The timer alone will not do: it stands still while the app is in the background.
  function expireUndo() {
    const { pendingUndo } = get();
    if (pendingUndo && instantOf(clock.now()) >= pendingUndo.expiresAt) endUndo();
  }

  /** Logs a drink now: the usual one, or one with the quick editor's details. */
  async function logDrink(details) {
    // The chip counts as the person saw it, even if this tap is the first to find that the day has ended.
    const { journal, isNextShared } = get();
    const now = dayClock.refresh();
    const chosen = details ?? usualDetails(journal.settings, isNextShared);
    const drink = newDrink(
      { ...chosen, loggedAt: now, dayKey: get().today },
      { id: newId(), createdAt: instantOf(now) },
    );

    const isSaved = await toasts.runOrShowError(() => {
      const saving = queue.showThenSave((each) => withDrinks(each, [drink]));
      if (isNextShared) set({ isNextShared: false });
      offerUndo(drink, now);
      return saving;
    }, "Couldn't save that drink, so it isn't logged.");

    if (!isSaved && get().pendingUndo?.drinkId === drink.id) endUndo();
    if (!isSaved && isNextShared && drink.dayKey === get().today) set({ isNextShared: true });
    return isSaved;
  }

  async function undo() {
    expireUndo();
    const { pendingUndo } = get();
    if (!pendingUndo) return false;
    endUndo();
    return toasts.runOrShowError(
      () => queue.showThenSave((journal) => withoutDrink(journal, pendingUndo.drinkId)),
      "Couldn't undo, so that drink is still logged. You can delete it in Days.",
    );
  }

  const toggleShared = () => set({ isNextShared: !get().isNextShared });

  return { logDrink, undo, toggleShared, expireUndo, endUndo };
}
