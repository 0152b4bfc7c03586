// A real store on stand-ins, under jest's fake timers.
import { randomUUID } from 'node:crypto';
import { allDrinks } from '../src/journal/records/storageKeys';
import { createJournalStore } from '../src/store/createJournalStore';
import { storedDrinks, storedKeys } from './journals';
import { createMemorySpare, createMemoryStorage } from './memoryStorage';
import { aClock } from './rules';

export const FRIDAY_EVENING = '2027-01-08T20:00:00Z';

export function withFakeTime() {
  beforeEach(() => jest.useFakeTimers({ now: new Date(FRIDAY_EVENING) }));
  afterEach(() => jest.clearAllTimers());
}

export const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

/** Lets every write that is not scripted to be slow finish. */
export const settle = () => pass(100);

/** Records with all their drinks in one list, as an export has them. */
export const flatten = (records) => ({
  drinks: allDrinks(records),
  settings: records.settings,
  rates: records.rates,
});

export async function openStore(
  journal,
  {
    storage = createMemoryStorage(storedKeys(journal)),
    spareFile = createMemorySpare(),
    clock = aClock(),
  } = {},
) {
  const files = { share: jest.fn(), pickText: jest.fn(), clearCopies: jest.fn() };
  const phone = { storage, spareFile, clock, files, reportError: jest.fn() };
  const store = createJournalStore({ ...phone, newId: randomUUID });
  await store.actions.start();

  const toasts = new Set();
  store.subscribe(({ toast }) => toast && toasts.add(toast));
  const records = () => flatten(store.getState().journal);
  return {
    ...store.actions,
    ...phone,
    store,
    state: store.getState,
    records,
    inMemory: () => records().drinks,
    onDisk: () => storedDrinks(storage.keys),
    errors: () => [...toasts].filter(({ kind }) => kind === 'error').map(({ text }) => text),
    shared: () => files.share.mock.lastCall[0],
    /** Picks a file with this text or content, and resolves to the offer. */
    pick(file) {
      files.pickText.mockResolvedValueOnce(typeof file === 'string' ? file : JSON.stringify(file));
      return store.actions.offerRestore();
    },
    /** Asks for a recovery, and confirms it. */
    async recoverAsOffered() {
      const recovery = await store.actions.offerRecovery();
      return Boolean(recovery) && store.actions.recover(recovery);
    },
    relaunch() {
      store.actions.stop();
      return openStore(null, phone);
    },
  };
}
