// The app's state and every action on it. All that it needs of the phone is an argument.
import { createStore } from 'zustand/vanilla';
import { createEditActions } from './actions/editActions';
import { createEraseActions } from './actions/eraseActions';
import { createExportActions } from './actions/exportActions';
import { createImportActions } from './actions/importActions';
import { createOpenActions } from './actions/openActions';
import { createRestoreActions } from './actions/restoreActions';
import { createTapActions } from './actions/tapActions';
import { createDayClock } from './dayClock';
import { createPersistence } from './storage/persistence';
import { createSpareCopy } from './storage/spareCopy';
import { createWriteQueue } from './storage/writeQueue';
import { createToasts } from './toasts';

export function createJournalStore({ storage, spareFile, files, clock, newId, reportError }) {
  const store = createStore(() => ({
    // Both are null while the first read is under way.
    journal: null,
    readFailure: null,
    // As last read: each minute, and at each tap.
    now: null,
    today: null,
    isNextShared: false,
    pendingUndo: null,
    toast: null,
  }));
  const { getState: get, setState: set } = store;

  const dayClock = createDayClock({ get, set, clock });
  const spareCopy = createSpareCopy({ spareFile, clock });
  const persistence = createPersistence({ storage, spareCopy });
  const queue = createWriteQueue({ persistence, show: dayClock.showJournal });
  const toasts = createToasts({ get, set, reportError });
  const services = { get, set, clock, newId, files, persistence, spareCopy, queue, toasts };

  const { endUndo, expireUndo, ...tapActions } = createTapActions({ ...services, dayClock });
  const { open, ...openActions } = createOpenActions(services);
  const { clearCopies, eraseAll } = createEraseActions({ ...services, open, endUndo });

  const actions = {
    async start() {
      await openActions.read();
      dayClock.start();
      await clearCopies();
    },
    stop: dayClock.stop,
    enterForeground() {
      dayClock.start();
      expireUndo();
    },
    leaveForeground() {
      queue.hurry();
      return toasts.runOrShowError(
        () => queue.run(() => spareCopy.update(persistence.saved())),
        "Couldn't update the spare copy of your journal.",
      );
    },
    dismissToast: toasts.dismiss,
    eraseAll,
    ...openActions,
    ...tapActions,
    ...createEditActions({ ...services, endUndo }),
    ...createExportActions(services),
    ...createImportActions(services),
    ...createRestoreActions({ ...services, endUndo }),
  };

  return { ...store, actions };
}
