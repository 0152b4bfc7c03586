import * as fc from 'fast-check';
import { aDrink, aRate, TRAVEL_RATES } from '../../../test/journals';
import { FAILS } from '../../../test/memoryStorage';
import { openStore, settle, withFakeTime } from '../../../test/stores';
import { drinksOn } from '../../journal/drinks/dayIndex';

withFakeTime();

const drink = aDrink('2027-01-05');

test('an edit keeps the id, the day and the creation time; a shared drink costs 0', async () => {
  const app = await openStore({ drinks: [drink] });
  const loggedAt = '2027-01-05T22:00:00.000+00:00';
  await app.editDrink(drink.id, { ...aDrink('2020-01-01'), loggedAt, shared: true });
  const edited = { ...drink, loggedAt, shared: true, price: 0 };
  expect(app.onDisk()).toEqual([edited]);
  expect(drinksOn(app.state().journal.days, drink.dayKey)).toEqual([edited]);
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
