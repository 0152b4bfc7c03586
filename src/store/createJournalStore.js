// The app's state and every action on it. The phone's storage, clock, ids and files are arguments.
import { createStore } from 'zustand/vanilla';
import { instantOf, MINUTE_MS, wallDay, wallTime } from '../journal/time/timestamps';
import { UserError } from '../journal/UserError';
import { createBackupActions } from './actions/backupActions';
import { createEditActions } from './actions/editActions';
import { createTapActions } from './actions/tapActions';
import { createPersistence } from './storage/persistence';
import { createWriteQueue } from './storage/writeQueue';
import { createToasts } from './toasts';

const NIGHT_ENDS = '05:00';

const dayAt = (now) => ({ today: wallDay(now), isSmallHours: wallTime(now) < NIGHT_ENDS });

export function createJournalStore({ storage, clock, newId, files }) {
  const store = createStore(() => ({
    // Both are null while the first read is under way.
    journal: null,
    readFailure: null,
    ...dayAt(clock.now()),
    isNextFree: false,
    pendingUndo: null,
    toast: null,
  }));
  const { getState: get, setState: set } = store;

  /** Brings `today` up to date, and returns the time that it read. */
  function keepTime() {
    const now = clock.now();
    const day = dayAt(now);
    if (day.today !== get().today) set({ ...day, isNextFree: false });
    else if (day.isSmallHours !== get().isSmallHours) set(day);
    return now;
  }

  const persistence = createPersistence(storage);
  const queue = createWriteQueue({ persistence, show: (journal) => set({ journal }) });
  const toasts = createToasts({ set });
  const tools = { get, set, clock, newId, files, persistence, queue, toasts, keepTime };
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

  // Looking every minute catches midnight however the clock or the zone has moved.
  let minuteTimer;
  function tick() {
    clearTimeout(minuteTimer);
    minuteTimer = setTimeout(tick, MINUTE_MS - (instantOf(keepTime()) % MINUTE_MS));
  }

  const actions = {
    read,
    async start() {
      tick();
      await read();
      await clearCopies();
    },
    stop: () => clearTimeout(minuteTimer),
    enterForeground() {
      tick();
      tapActions.expireUndo();
    },
    leaveForeground: queue.hurry,
    logDrink: tapActions.logDrink,
    undo: tapActions.undo,
    toggleFree: tapActions.toggleFree,
    ...createEditActions({ ...tools, tapActions }),
    ...backupActions,
  };

  return { ...store, actions };
}
