import { storedKeys, travelDrinks, UK_SETTINGS } from '../../../test/journals';
import { createMemoryStorage, FAILS } from '../../../test/memoryStorage';
import { openStore, settle, withFakeTime } from '../../../test/stores';

withFakeTime();

const years = (count) => travelDrinks({ count, days: 3650, today: '2027-01-08' });

test('erasing waits its turn, is one removal, and clears the chip, Undo and the cache', async () => {
  const app = await openStore({ drinks: years(5001) });
  app.logDrink();
  app.toggleShared();
  app.eraseAll();
  await settle();
  expect(app.storage.keys).toEqual({});
  expect(app.storage.multiRemove).toHaveBeenCalledTimes(1);
  expect(app.state()).toMatchObject({
    isNextShared: false,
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
  expect(app.records()).toEqual({
    drinks: drinks.slice(5000),
    settings: UK_SETTINGS,
    rates: [],
  });
  expect(JSON.parse(app.storage.keys.settings)).toEqual(UK_SETTINGS);
  expect(app.errors()).toHaveLength(1);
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

test('erasing removes the spare copy first, and leaves nothing to recover', async () => {
  const app = await openStore({ drinks: years(3) });
  await app.leaveForeground();
  app.logDrink();
  const erasing = app.eraseAll();
  await app.leaveForeground();
  expect(await erasing).toBe(true);
  const [[spareAt], [keysAt]] = [app.spareFile.remove, app.storage.multiRemove].map(
    (call) => call.mock.invocationCallOrder,
  );
  expect(spareAt).toBeLessThan(keysAt);
  expect(await app.spareFile.read()).toBeNull();
  expect((await app.relaunch()).state()).toMatchObject({
    readFailure: null,
    journal: { settings: null },
  });
});

test('the read failure outlasts an erase that fails, and ends with one that works', async () => {
  const storage = createMemoryStorage({ ...storedKeys(), drinks: '[' });
  const app = await openStore(null, { storage });
  const { readFailure } = app.state();
  storage.plan('multiRemove', FAILS);
  await app.eraseAll();
  expect(app.state().readFailure).toBe(readFailure);
  await app.eraseAll();
  expect(app.state().readFailure).toBeNull();
});
