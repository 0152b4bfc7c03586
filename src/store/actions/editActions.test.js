import * as fc from 'fast-check';
import { aDrink, aRate, TRAVEL_RATES } from '../../../test/journals';
import { FAILS } from '../../../test/memoryStorage';
import { openStore, settle, withFakeTime } from '../../../test/stores';
import { drinksOn } from '../../journal/drinks/dayIndex';

import { inTimeOrder } from '../../journal/drinks/drinks';

withFakeTime();

const drink = aDrink('2027-01-05');

test('an edit keeps the id and the creation time; a shared drink costs 0', async () => {
  const app = await openStore({ drinks: [drink] });
  const loggedAt = '2027-01-05T22:00:00.000+00:00';
  await app.editDrink(drink.id, {
    ...aDrink('2020-01-01'),
    dayKey: drink.dayKey,
    loggedAt,
    shared: true,
  });
  const edited = { ...drink, loggedAt, shared: true, price: 0 };
  expect(app.onDisk()).toEqual([edited]);
  expect(drinksOn(app.state().journal.days, drink.dayKey)).toEqual([edited]);
});

const listed = (app, dayKey = drink.dayKey) =>
  inTimeOrder(drinksOn(app.state().journal.days, dayKey)).map(({ id }) => id);

test('the first of two drinks at one time stays first after an edit, and after a restart', async () => {
  const drinks = [drink, aDrink(drink.dayKey)];
  const app = await openStore({ drinks });
  await app.editDrink(drink.id, { ...drink, price: 600 });
  const ids = drinks.map(({ id }) => id);
  expect([listed(app), listed(await app.relaunch())]).toEqual([ids, ids]);
});

test('a day is listed by its wall clocks, then as entered, with the small hours last', async () => {
  const drinks = [
    ['05T19:00:00.000+00:00', '07'],
    ['05T20:00:40.000+07:00', '05'],
    ['05T20:00:00.000+07:00', '06'],
    ['06T01:30:00.000+00:00', '05'],
  ].map(([at, made]) =>
    aDrink(drink.dayKey, { loggedAt: `2027-01-${at}`, createdAt: `2027-01-${made}T00:00:00Z` }),
  );
  expect(listed(await openStore({ drinks: drinks.toReversed() }))).toEqual(
    drinks.map(({ id }) => id),
  );
});

test('deleting takes one drink, even of two that share an id', async () => {
  const app = await openStore({ drinks: [drink, drink] });
  await app.deleteDrink(drink.id);
  expect(app.onDisk()).toEqual([drink]);
});

test('a drink moved to another day is on that day alone', async () => {
  const app = await openStore({ drinks: [drink] });
  await app.editDrink(drink.id, aDrink('2026-12-31'));
  expect([listed(app), listed(app, '2026-12-31')]).toEqual([[], [drink.id]]);
});

test('six drinks are added all or none, even where a key has room for only some', async () => {
  const app = await openStore({ drinks: Array.from({ length: 4997 }, () => aDrink('2020-01-01')) });
  app.storage.plan('setItem', FAILS);
  await app.addDrinks({ ...drink, count: 6 });
  expect(listed(app)).toEqual([]);
  await app.addDrinks({ ...drink, count: 6 });
  expect(new Set(listed(await app.relaunch())).size).toBe(6);
  expect(app.storage.setItem).toHaveBeenCalledTimes(2);
});

test('deleting the drink just logged ends its Undo and empties its month', async () => {
  const app = await openStore();
  app.logDrink();
  app.deleteDrink(app.inMemory()[0].id);
  await settle();
  expect(app.state().pendingUndo).toBeNull();
  expect(app.state().journal.days.size).toBe(0);
});

test('a change of settings touches no drink', async () => {
  const app = await openStore({ drinks: [drink] });
  await app.saveSettings({ region: 'TH', logCurrency: 'THB', defaultVolumeMl: 620 });
  expect([app.inMemory(), app.onDisk()]).toEqual([[drink], [drink]]);
});

test('a failed save changes nothing, and says so', async () => {
  const app = await openStore({ drinks: [drink] });
  const before = app.state().journal;
  app.storage.plan('setItem', FAILS, FAILS);
  expect(await app.saveSettings({ weekStart: 'sun' })).toBe(false);
  expect(await app.deleteDrink(drink.id)).toBe(false);
  expect(app.state().journal).toBe(before);
  expect(app.errors()).toHaveLength(2);
});

test('saving a rate again changes only its date', async () => {
  const rate = aRate('THB', 'GBP', 0.022, '2026-01-01');
  const app = await openStore({ rates: [rate] });
  await app.saveRates([rate]);
  expect(JSON.parse(app.storage.keys.rates)).toEqual([{ ...rate, updatedAt: app.clock.now() }]);
});

test('no series of display currencies alters a stored rate', async () => {
  const codes = fc.array(fc.constantFrom('GBP', 'THB', 'USD', 'JPY', 'KWD'), { minLength: 1 });
  const property = fc.asyncProperty(codes, async (series) => {
    const app = await openStore({ rates: TRAVEL_RATES });
    for (const displayCurrency of series) await app.saveSettings({ displayCurrency });
    expect(app.state().journal.settings.displayCurrency).toBe(series.at(-1));
    expect(app.state().journal.rates).toEqual(TRAVEL_RATES);
    expect(app.storage.keys.rates).toBe(JSON.stringify(TRAVEL_RATES));
  });
  await fc.assert(property, { seed: 22, numRuns: 40 });
});
