import * as fc from 'fast-check';
import {
  aDrink,
  storedDrinks,
  TRAVEL_RATES,
  travelDrinks,
  UK_SETTINGS,
} from '../../../test/journals';
import { FAILS, WORKS } from '../../../test/memoryStorage';
import { openStore, settle, withFakeTime } from '../../../test/stores';

withFakeTime();

const DAY = '2027-01-08';
const years = (count) => travelDrinks({ count, days: 3650, today: DAY });
const wholeJournal = (count) => ({
  drinks: years(count),
  settings: UK_SETTINGS,
  rates: TRAVEL_RATES,
});

const empty = (keys) => Object.keys(keys).forEach((key) => delete keys[key]);

/** Closes the app, damages its keys, and opens it again. */
async function damaged(app, damage, { hasSpare = false } = {}) {
  if (hasSpare) await app.leaveForeground();
  damage(app.storage.keys);
  return app.relaunch();
}

describe('of 12,000 drinks', () => {
  const journal = wholeJournal(12_000);

  test('all come back, with every rate, when the last character of the rates is gone', async () => {
    const app = await damaged(
      await openStore(journal),
      (keys) => (keys.rates = keys.rates.slice(0, -1)),
    );
    expect(await app.offerRecovery()).toMatchObject({ drinkCount: 12_000, unreadCount: 0 });
    expect(app.storage.setItem).not.toHaveBeenCalled();
    await app.recover();
    expect(app.storage.setItem).toHaveBeenCalledTimes(1);
    expect((await app.relaunch()).records()).toEqual(journal);
  });

  test('11,999 come back when one price is text', async () => {
    const app = await damaged(
      await openStore(journal),
      (keys) => (keys['drinks.2'] = keys['drinks.2'].replace(':550,', ':"550",')),
    );
    expect(await app.offerRecovery()).toMatchObject({ drinkCount: 11_999, unreadCount: 1 });
    await app.recover();
    expect(app.state().readFailure).toBeNull();
    expect(app.onDisk()).toHaveLength(11_999);
  });
});

test('a long garbled stretch counts as the drinks that it took', async () => {
  const drinks = Array.from({ length: 100 }, () => aDrink(DAY));
  const app = await damaged(await openStore({ drinks }), (keys) => {
    keys.drinks = keys.drinks.slice(0, 3000) + '\0'.repeat(15_000) + keys.drinks.slice(18_000);
  });
  const { drinkCount, unreadCount } = await app.offerRecovery();
  expect([drinkCount < 40, drinkCount + unreadCount]).toEqual([true, 100]);
});

test('any damage leaves every record that was still whole, and invents none', async () => {
  const AWKWARD = ['{', '}', '"},{"id":', '\\'].map((id) => aDrink(DAY, { id }));
  const journal = { ...wholeJournal(0), drinks: [...years(5), ...AWKWARD, ...years(4)] };
  const KINDS = {
    cut: (keys, key, at) => (keys[key] = keys[key].slice(0, at)),
    hole: (keys, key, at) =>
      (keys[key] = `${keys[key].slice(0, at)}\0\0${keys[key].slice(at + 40)}`),
    lose: (keys, key) => delete keys[key],
    badField: (keys, key) => (keys[key] = keys[key].replace(/urrency":"\w+"/, 'urrency":7')),
    empty,
  };
  const blow = fc.record({
    kind: fc.constantFrom(...Object.keys(KINDS)),
    key: fc.constantFrom('settings', 'rates', 'drinks', 'drinks.2'),
    at: fc.noBias(fc.nat(9999)),
  });

  async function play(blows, hasSpare) {
    const sound = await damaged(await openStore(journal), (keys) => {
      keys.drinks = JSON.stringify(journal.drinks.slice(0, 7));
      keys['drinks.2'] = JSON.stringify(journal.drinks.slice(7));
    });
    const strike = (keys) =>
      blows.forEach(
        ({ kind, key, at }) => keys[key] && KINDS[kind](keys, key, at % keys[key].length),
      );
    const app = await damaged(sound, strike, { hasSpare });
    const remains = Object.values(app.storage.keys).join();
    const isKept = (record) => hasSpare || remains.includes(JSON.stringify(record));

    if (app.state().readFailure) expect(await app.recover()).toBe(true);
    expect((await app.relaunch()).records()).toEqual({
      drinks: expect.arrayContaining(journal.drinks.filter(isKept)),
      settings: isKept(UK_SETTINGS) ? UK_SETTINGS : null,
      rates: expect.arrayContaining(journal.rates.filter(isKept)),
    });
    const { drinks, rates } = app.records();
    expect(drinks.length + rates.length).toBe(
      [...journal.drinks, ...journal.rates].filter(isKept).length,
    );
  }
  await fc.assert(
    fc.asyncProperty(fc.array(blow, { minLength: 1, maxLength: 3 }), fc.boolean(), play),
    { seed: 40, numRuns: 400 },
  );
});

test.each([0, 1, 2, 3])('a recovery cut off after %d writes loses nothing', async (writes) => {
  const journal = wholeJournal(5001);
  const app = await damaged(await openStore(journal), empty, { hasSpare: true });
  app.storage.plan('setItem', ...Array(writes).fill(WORKS), FAILS);
  expect(await app.recover()).toBe(false);
  await app.leaveForeground();

  const next = await app.relaunch();
  expect(next.state().journal).toBeNull();
  await next.recover();
  expect((await next.relaunch()).records()).toEqual(journal);
});

test('the spare mends only the damaged key, and never undoes a later edit', async () => {
  const { drinks } = wholeJournal(5002);
  const before = await openStore({ drinks });
  await before.leaveForeground();
  await before.deleteDrink(drinks[0].id);
  await before.editDrink(drinks[5000].id, { ...drinks[5000], volumeMl: 1 });
  const app = await damaged(before, (keys) => (keys['drinks.2'] = keys['drinks.2'].slice(0, -9)));
  await app.recover();
  expect(app.inMemory()).toEqual(before.inMemory());
});

test('a key that gives no text is never written over, nor is the spare', async () => {
  const { drinks } = wholeJournal(3);
  const before = await openStore({ drinks });
  await before.leaveForeground();
  const { getItem, keys } = before.storage;
  getItem.mockImplementation(async (key) =>
    key === 'drinks' ? Promise.reject(new Error('Row too big')) : (keys[key] ?? null),
  );

  const app = await before.relaunch();
  expect(await app.offerRecovery()).toMatchObject({ drinkCount: 3, isPartlyUnloaded: true });
  await app.recover();
  app.logDrink();
  await settle();
  expect(await app.deleteDrink(drinks[0].id)).toBe(false);
  await app.leaveForeground();
  expect(app.storage.setItem.mock.calls.map(([key]) => key)).toEqual(['drinks.2']);
  expect(storedDrinks(keys)).toEqual(app.inMemory());
  await app.exportJournal();
  expect(app.state().toast.text).toMatch(/may be incomplete/);
  expect(app.spareFile.replace).toHaveBeenCalledTimes(1);
});

describe('once the store has emptied itself', () => {
  const journal = wholeJournal(10);
  let app;
  beforeEach(async () => {
    app = await damaged(await openStore(journal), empty, { hasSpare: true });
  });

  test('the raw text carries the spare, so it restores after Delete all data', async () => {
    await app.exportRawText();
    await app.eraseAll();
    await app.restore((await app.pick(app.shared().text)).records);
    expect(app.records()).toEqual(journal);
  });

  test('a spare that is cut short still gives its whole records', async () => {
    const text = await app.spareFile.read();
    app.spareFile.read = async () => text.slice(0, -1);
    expect(await app.offerRecovery()).toMatchObject({
      spareDrinkCount: 10,
      hasSpareSettings: true,
    });
    await app.recover();
    expect(app.records()).toEqual(journal);
  });
});

test('a spare that cannot be read does not stop a recovery', async () => {
  const app = await damaged(await openStore(wholeJournal(3)), (keys) => (keys.rates = '['), {
    hasSpare: true,
  });
  app.spareFile.read = () => Promise.reject(new Error('Not UTF-8'));
  expect(await app.offerRecovery()).toMatchObject({ drinkCount: 3 });
});

test('a change that missed its copy is copied after the next launch', async () => {
  const killed = await openStore();
  await killed.leaveForeground();
  await killed.saveSettings({ weekStart: 'sun' });
  const app = await killed.relaunch();
  await app.leaveForeground();
  expect(JSON.parse(await app.spareFile.read()).settings.weekStart).toBe('sun');
});

test('the spare is replaced on leaving after a change, and never by a tap', async () => {
  const first = await openStore();
  await first.leaveForeground();
  const app = await first.relaunch();
  await app.leaveForeground();
  app.logDrink();
  await settle();
  expect(app.spareFile.replace).toHaveBeenCalledTimes(1);
  app.logDrink();
  await app.leaveForeground();
  expect(JSON.parse(await app.spareFile.read()).drinks).toHaveLength(2);
});
