import * as fc from 'fast-check';
import {
  aDrink,
  exportOf,
  storedKeys,
  TRAVEL_RATES,
  travelDrinks,
  UK_SETTINGS,
} from '../../../test/journals';
import { createMemoryStorage, FAILS, WORKS } from '../../../test/memoryStorage';
import { openStore, settle, withFakeTime } from '../../../test/stores';
import { recordsOf } from '../storage/chunks';

withFakeTime();

const DAY = '2027-01-08';
const years = (count, seed) => travelDrinks({ count, days: 3650, today: DAY, seed });
const sharedText = (app) => app.files.shareText.mock.lastCall[1];

function pick(app, text) {
  app.files.picked = text;
  return app.chooseBackup();
}

test('an export waits for taps that are still being written', async () => {
  const app = await openStore();
  app.logDrink();
  app.exportJournal();
  await settle();
  expect(app.files.shareText.mock.lastCall[0]).toBe('drink-journal-2027-01-08.json');
  expect(JSON.parse(sharedText(app)).drinks).toHaveLength(1);
});

test('export, erase and restore give back the same journal, even if a write fails', async () => {
  const count = fc.oneof(fc.integer({ min: 1, max: 30 }), fc.integer({ min: 4999, max: 10_050 }));
  const failAt = fc.option(fc.nat(4));
  const property = fc.asyncProperty(
    count,
    fc.integer({ min: 1, max: 999 }),
    failAt,
    async (size, seed, at) => {
      const settings = { ...UK_SETTINGS, weeklyIntention: 1 + (seed % 99) };
      const journal = { drinks: years(size, seed), settings, rates: TRAVEL_RATES };
      const app = await openStore(journal);
      await app.exportJournal();
      await app.eraseAll();
      expect(app.storage.keys).toEqual({});

      await app.saveSettings({ ...UK_SETTINGS, region: 'US' });
      if (at !== null) app.storage.plan('setItem', ...Array(at).fill(WORKS), FAILS);
      const restore = async () => app.restore((await pick(app, sharedText(app))).backup);
      if (!(await restore())) {
        expect(app.inMemory().length).toBe(app.onDisk().length);
        expect(await restore()).toBe(true);
      }

      expect(app.storage.keys).toEqual(storedKeys(journal));
      expect(storedKeys(recordsOf(app.state().journal))).toEqual(app.storage.keys);
      expect(await pick(app, sharedText(app))).toBeNull();
    },
  );
  await fc.assert(property, { seed: 35, numRuns: 25 });
});

test('a restore says what it would add, then writes settings, rates and drinks in order', async () => {
  const app = await openStore({ settings: { region: 'US' } });
  const offer = await pick(
    app,
    JSON.stringify(exportOf({ drinks: years(5001), rates: TRAVEL_RATES })),
  );
  expect(offer.adds).toEqual({ drinks: 5001, rates: 4, settings: true });
  expect(app.storage.setItem).not.toHaveBeenCalled();
  await app.restore(offer.backup);
  const written = app.storage.setItem.mock.calls.map(([key]) => key);
  expect(written).toEqual(['settings', 'rates', 'drinks', 'drinks.2']);
});

test('a restore past 100,000 drinks is refused whole', async () => {
  const app = await openStore({ drinks: [aDrink(DAY)] });
  expect(await pick(app, JSON.stringify(exportOf({ drinks: years(100_000) })))).toBeNull();
  expect(app.errors()).toEqual([expect.stringMatching(/100,000/)]);
  expect(app.storage.setItem).not.toHaveBeenCalled();
});

test('erasing waits its turn, is one removal, and clears the chip, Undo and the cache', async () => {
  const app = await openStore({ drinks: years(5001) });
  app.logDrink();
  app.toggleFree();
  app.eraseAll();
  await settle();
  expect(app.storage.keys).toEqual({});
  expect(app.storage.multiRemove).toHaveBeenCalledTimes(1);
  expect(app.state()).toMatchObject({
    isNextFree: false,
    pendingUndo: null,
    journal: { settings: null },
  });
  // Once at launch and once now.
  expect(app.files.clearCopies).toHaveBeenCalledTimes(2);
});

test('a failed erase shows what is still stored, and keeps the settings', async () => {
  const drinks = years(5001);
  const app = await openStore({ drinks });
  app.storage.multiRemove.mockImplementationOnce(async () => {
    delete app.storage.keys.drinks;
    delete app.storage.keys.settings;
    throw new Error('cut short');
  });
  expect(await app.eraseAll()).toBe(false);
  expect(recordsOf(app.state().journal)).toEqual({
    drinks: drinks.slice(5000),
    settings: UK_SETTINGS,
    rates: [],
  });
  expect(JSON.parse(app.storage.keys.settings)).toEqual(UK_SETTINGS);
  expect(app.errors()).toHaveLength(1);
});

test('an unreadable journal can be exported as raw text, and erased', async () => {
  const keys = { ...storedKeys(), drinks: '[{"id":' };
  const app = await openStore(null, { storage: createMemoryStorage(keys) });
  await app.exportRawText();
  expect(JSON.parse(sharedText(app))).toEqual({ raw: keys, unreadable: [] });
  await app.eraseAll();
  await app.read();
  expect(app.state()).toMatchObject({ readFailure: null, journal: { settings: null } });
});

test('a key that could not be read is simply empty once it is erased', async () => {
  const storage = createMemoryStorage({ ...storedKeys(), drinks: '[' });
  const app = await openStore(null, { storage });
  await app.eraseAll();
  await app.read();
  expect(app.state()).toMatchObject({ readFailure: null, journal: { settings: null } });
});

test('an erase cut short before its last key does not reopen at the Age gate', async () => {
  const app = await openStore({ drinks: years(3) });
  app.storage.multiRemove.mockImplementationOnce(async (keys) => {
    keys.slice(0, -1).forEach((key) => delete app.storage.keys[key]);
    throw new Error('cut short');
  });
  await app.eraseAll();
  const reopened = await openStore(null, { storage: app.storage });
  expect(reopened.state().journal.settings).toEqual(UK_SETTINGS);
});
