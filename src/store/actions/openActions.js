// Reading the journal, and recovering one that cannot be read.
import { planRecovery } from '../../journal/backup/recoveryPlan';
import { NewerVersionError, UserError } from '../../journal/errors';
import { notLoaded } from '../storage/keyReader';

const STILL_UNREAD = "Still couldn't read your journal.";

export function createOpenActions({ set, persistence, spareCopy, queue, toasts }) {
  /** Resolves to whether the journal could be read. */
  async function read() {
    try {
      await queue.run(persistence.open);
      set({ readFailure: null });
      return true;
    } catch (error) {
      const cause = toasts.explain(error, 'Something went wrong while opening it.');
      set({ readFailure: { cause, canRecover: !(error instanceof NewerVersionError) } });
      return false;
    }
  }

  async function plan() {
    const recovery = planRecovery(await persistence.inspect(), await spareCopy.read());
    // Setup would have to write over settings that may yet load.
    if (recovery.summary.needsSetup && recovery.unloadedKeys.includes('settings'))
      throw notLoaded();
    return recovery;
  }

  return {
    read,

    retry: () =>
      toasts.runOrShowError(async () => {
        if (!(await read())) throw new UserError(STILL_UNREAD);
      }, STILL_UNREAD),

    /** Resolves to a summary of what a recovery would keep, or to `null` if there can be none. */
    offerRecovery: () =>
      toasts.getOrShowError(
        async () => (await queue.run(plan)).summary,
        "Couldn't look through your journal.",
      ),

    recover: () =>
      toasts.runOrShowError(async () => {
        await queue.run(async () => persistence.repair(await plan()));
        set({ readFailure: null });
      }, "Couldn't finish recovering. It is safe to try again."),
  };
}
