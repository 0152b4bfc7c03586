// A real store on stand-ins, under jest's fake timers.
import { randomUUID } from 'node:crypto';
import { createJournalStore } from '../src/store/createJournalStore';
import { recordsOf } from '../src/store/storage/chunks';
import { storedDrinks, storedKeys } from './journals';
import { createMemoryStorage } from './memoryStorage';
import { aClock } from './rules';

export const FRIDAY_EVENING = '2027-01-08T20:00:00Z';

export function withFakeTime() {
  beforeEach(() => jest.useFakeTimers({ now: new Date(FRIDAY_EVENING) }));
  afterEach(() => jest.clearAllTimers());
}

export const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

/** Lets every write that is not scripted to be slow finish. */
export const settle = () => pass(100);

export async function openStore(journal, { storage, clock = aClock() } = {}) {
  const disk = storage ?? createMemoryStorage(storedKeys(journal));
  const files = {
    picked: null,
    shareText: jest.fn(async () => {}),
    clearCopies: jest.fn(async () => {}),
    readPicked: async (read) =>
      files.picked && read({ size: files.picked.length, text: async () => files.picked }),
  };
  const reportError = jest.fn();
  const store = createJournalStore({ storage: disk, clock, newId: randomUUID, files, reportError });
  await store.actions.start();

  const toasts = new Set();
  store.subscribe(({ toast }) => toast && toasts.add(toast));
  return {
    ...store.actions,
    storage: disk,
    clock,
    files,
    reportError,
    store,
    state: store.getState,
    inMemory: () => recordsOf(store.getState().journal).drinks,
    onDisk: () => storedDrinks(disk.keys),
    errors: () => [...toasts].filter(({ kind }) => kind === 'error').map(({ text }) => text),
  };
}
