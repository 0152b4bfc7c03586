// Reading the journal, and recovering one that cannot be read.
import { planRecovery } from '../../journal/backup/recoveryPlan';
import { NewerVersionError, NotLoadedError, UserError } from '../../journal/errors';
import { DRINK_KEYS, joinRecords } from '../../journal/records/storageKeys';
import { journalOf, placesFor, shareFor, withDrinksAt } from '../journalChanges';
import { SETTINGS_LAST } from '../storage/persistence';

const STILL_UNREAD = "Still couldn't read your journal.";

/**
 * The journal that a recovery makes, and the keys to write. The spare's drinks go back to their own key.
 * Any that it has no room for are written elsewhere first, since a mended key is not filled in again.
 */
function repairFor({ texts, surviving, fromSpare, faultyKeys }) {
  const { settings, rates } = fromSpare;
  let journal = journalOf(joinRecords(surviving, { settings, rates }));
  const leftOver = DRINK_KEYS.flatMap((key) => {
    const share = shareFor(journal, key, fromSpare[key]);
    journal = withDrinksAt(journal, key, share);
    return fromSpare[key].slice(share.length);
  });
  const keys = new Set();
  for (const [key, share] of placesFor(journal, leftOver)) {
    journal = withDrinksAt(journal, key, share);
    keys.add(key);
  }
  SETTINGS_LAST.filter((key) => faultyKeys.includes(key)).forEach((key) => keys.add(key));
  return { journal, keys, texts };
}

export function createOpenActions({ set, persistence, spareCopy, queue, toasts }) {
  /** Resolves to whether the journal could be read. It must run in the queue. */
  async function open() {
    try {
      await persistence.open();
      return true;
    } catch (error) {
      const cause = toasts.explain(error, 'Something went wrong while opening it.');
      const canRecover = !(error instanceof NewerVersionError || error instanceof NotLoadedError);
      set({ readFailure: { cause, canRecover } });
      return false;
    }
  }

  async function read() {
    const isRead = await queue.run(open);
    if (isRead) set({ readFailure: null });
    return isRead;
  }

  const plan = async () => planRecovery(await persistence.readAll(), await spareCopy.read());

  return {
    open,
    read,

    retry: () =>
      toasts.runOrShowError(async () => {
        if (!(await read())) throw new UserError(STILL_UNREAD);
      }, STILL_UNREAD),

    /** Resolves to a recovery with its `summary`, or to `null` if there can be none. */
    offerRecovery: () =>
      toasts.getOrShowError(() => queue.run(plan), "Couldn't look through your journal."),

    recover: (recovery) =>
      toasts.runOrShowError(async () => {
        await queue.run(async () => persistence.repair(repairFor(recovery)));
        set({ readFailure: null });
      }, "Couldn't finish recovering. It is safe to try again."),
  };
}
