// The journal as a whole: export it, restore it, erase it.
import { backupText, planRestore, readBackup } from '../../journal/records/backup';
import { wallDay } from '../../journal/time/timestamps';
import { placesFor, recordsOf, withPlaced } from '../storage/chunks';

export function createBackupActions({ set, clock, files, persistence, queue, toasts, tapActions }) {
  const share = (name, makeText) =>
    toasts.attempt(async () => {
      const text = await queue.run(makeText);
      await files.shareText(`${name}-${wallDay(clock.now())}.json`, text);
    }, "Couldn't export your journal. Is the phone out of space?");

  /** Refuses a backup that would not fit, before anything is written. */
  function planFor(backup) {
    const plan = planRestore(recordsOf(persistence.saved()), backup);
    return { ...plan, places: placesFor(persistence.saved(), plan.drinks) };
  }

  // Drinks go last, since settings are only taken while there are none: a rerun then finishes the job.
  async function writeBackup(backup) {
    const { settings, rates, newRateCount, places } = planFor(backup);
    if (settings) await persistence.save((journal) => ({ ...journal, settings }));
    if (newRateCount > 0) await persistence.save((journal) => ({ ...journal, rates }));
    for (const place of places) await persistence.save((journal) => withPlaced(journal, place));
  }

  const clearCopies = () =>
    toasts.attempt(files.clearCopies, "Couldn't delete a temporary copy of your journal.");

  return {
    clearCopies,

    exportJournal: () =>
      share('drink-journal', async () => backupText(recordsOf(persistence.saved()), clock.now())),

    exportRawText: () => share('drink-journal-raw', persistence.rawText),

    /** Resolves to the picked backup and what it would add, or to `null` if there is none to offer. */
    async chooseBackup() {
      let offer = null;
      // The refusal of one file must not stand over the offer of the next.
      toasts.dismiss();
      await toasts.attempt(async () => {
        const backup = await files.readPicked(readBackup);
        if (!backup) return;
        const { drinks, newRateCount, settings } = await queue.run(async () => planFor(backup));
        const adds = { drinks: drinks.length, rates: newRateCount, settings: Boolean(settings) };
        if (Object.values(adds).some(Boolean)) offer = { backup, adds };
        else toasts.inform('Your journal already has everything in that export.');
      }, "Couldn't read that file as UTF-8 text.");
      return offer;
    },

    async restore(backup) {
      const isDone = await toasts.attempt(
        () => queue.run(() => writeBackup(backup)),
        "Couldn't finish restoring. Free some space and restore again: nothing is added twice.",
      );
      if (isDone) toasts.inform('Your export is restored.');
      return isDone;
    },

    async eraseAll() {
      const isErased = await toasts.attempt(async () => {
        await queue.run(persistence.erase);
        set({ isNextFree: false, readFailure: null });
      }, "Couldn't delete everything. What you see is still on this phone.");
      tapActions.endUndo();
      await clearCopies();
      return isErased;
    },
  };
}
