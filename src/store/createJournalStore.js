// The app's state and every action on it. All that it needs of the phone is an argument.
import { createStore } from 'zustand/vanilla';
import { UserError } from '../journal/errors';
import { createBackupActions } from './actions/backupActions';
import { createEditActions } from './actions/editActions';
import { createTapActions } from './actions/tapActions';
import { createDayClock } from './dayClock';
import { createPersistence } from './storage/persistence';
import { createWriteQueue } from './storage/writeQueue';
import { createToasts } from './toasts';

export function createJournalStore({ storage, clock, newId, files, reportError }) {
  const store = createStore(() => ({
    // Both are null while the first read is under way.
    journal: null,
    readFailure: null,
    today: null,
    isSmallHours: false,
    isNextFree: false,
    pendingUndo: null,
    toast: null,
  }));
  const { getState: get, setState: set } = store;

  const dayClock = createDayClock({ get, set, clock });
  const persistence = createPersistence(storage);
  const queue = createWriteQueue({ persistence, show: dayClock.showJournal });
  const toasts = createToasts({ get, set, reportError });
  const tools = { get, set, clock, newId, files, persistence, queue, toasts, dayClock };
  const tapActions = createTapActions(tools);
  const { clearCopies, ...backupActions } = createBackupActions({ ...tools, tapActions });

  async function read() {
    try {
      await queue.run(persistence.open);
      set({ readFailure: null });
    } catch (error) {
      const cause =
        error instanceof UserError ? error.message : "The phone's storage did not answer.";
      set({ readFailure: cause });
    }
  }

  const actions = {
    read,
    async start() {
      const reading = read();
      dayClock.start();
      await reading;
      await clearCopies();
    },
    stop: dayClock.stop,
    enterForeground() {
      dayClock.start();
      tapActions.expireUndo();
    },
    leaveForeground: queue.hurry,
    logDrink: tapActions.logDrink,
    undo: tapActions.undo,
    toggleFree: tapActions.toggleFree,
    dismissToast: toasts.dismiss,
    ...createEditActions({ ...tools, tapActions }),
    ...backupActions,
  };

  return { ...store, actions };
}
