// The app's state and every action on it. The phone's storage, clock, ids and files are arguments.
import { createStore } from 'zustand/vanilla';
import { Refusal } from '../journal/Refusal';
import { instantOf, MINUTE_MS, wallDay, wallTime } from '../journal/stamps';
import { createDisk } from './disk';
import { createEditing } from './editing';
import { createLogging } from './logging';
import { createNotices } from './notices';
import { createOwnership } from './ownership';
import { createQueue } from './queue';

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
    notice: null,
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

  const disk = createDisk(storage);
  const queue = createQueue({ disk, show: (journal) => set({ journal }) });
  const notices = createNotices({ set });
  const tools = { get, set, clock, newId, files, disk, queue, notices, keepTime };
  const logging = createLogging(tools);
  const { clearCopies, ...ownership } = createOwnership({ ...tools, logging });

  async function read() {
    try {
      await queue.run(disk.open);
      set({ readFailure: null });
    } catch (error) {
      const cause =
        error instanceof Refusal ? error.message : "The phone's storage did not answer.";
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
      logging.expireUndo();
    },
    leaveForeground: queue.hurry,
    logDrink: logging.logDrink,
    undo: logging.undo,
    toggleFree: logging.toggleFree,
    ...createEditing({ ...tools, logging }),
    ...ownership,
  };

  return { ...store, actions };
}
