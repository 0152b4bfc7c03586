import * as fc from 'fast-check';
import { aDrink, aRate, TRAVEL_RATES } from '../../../test/journals';
import { FAILS, WORKS } from '../../../test/memoryStorage';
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
  expect(app.state().toast).toBeNull();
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

test('a drink moved to another day is on that day alone, and a toast says so', async () => {
  const app = await openStore({ drinks: [drink] });
  await app.editDrink(drink.id, aDrink('2026-12-31'));
  expect([listed(app), listed(app, '2026-12-31')]).toEqual([[], [drink.id]]);
  expect(app.state().toast).toMatchObject({
    kind: 'info',
    text: 'Moved to Thursday 31 December 2026',
  });
});

test('six drinks are added all or none, even where a key has room for only some', async () => {
  const app = await openStore({ drinks: Array.from({ length: 4997 }, () => aDrink('2020-01-01')) });
  app.storage.plan('setItem', FAILS);
  await app.addDrinks({ ...drink, count: 6 });
  expect(listed(app)).toEqual([]);
  expect(app.errors()).toEqual([expect.stringContaining("Couldn't add those drinks")]);
  await app.addDrinks({ ...drink, count: 6 });
  expect(new Set(listed(await app.relaunch())).size).toBe(6);
  expect(app.storage.setItem).toHaveBeenCalledTimes(2);
});

describe('a round of five, which lies in two keys', () => {
  const older = Array.from({ length: 4997 }, () => aDrink('2020-01-01'));
  const round = [18, 19, 20, 21, 22].map((hour) =>
    aDrink('2027-01-05', { loggedAt: `2027-01-05T${hour}:00:00.000+00:00`, price: 680 }),
  );
  const [id, ...otherIds] = round.map((each) => each.id);

  let app;
  beforeEach(async () => {
    app = await openStore({ drinks: [...older, ...round] });
  });
  const stored = () => app.onDisk().slice(older.length);

  test('takes the details that one of them is given, but not its day or its time', async () => {
    const moved = { dayKey: '2027-01-04', loggedAt: '2027-01-04T17:00:00.000+00:00' };
    await app.editDrink(id, { ...moved, price: 720 }, otherIds);
    expect(stored()).toEqual(
      round.map((each) => ({ ...each, ...(each.id === id && moved), price: 720 })),
    );
    expect(app.storage.setItem).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['changed', () => app.editDrink(id, { price: 720 }, otherIds), [720, 720, 720], [720, 720]],
    ['deleted', () => app.deleteDrink(id, otherIds), [], []],
  ])('says how many were %s if the second write fails', async (done, act, first, second) => {
    const prices = () => stored().map((each) => each.price);
    app.storage.plan('setItem', WORKS, FAILS);
    expect(await act()).toBe(false);
    expect(app.state().toast.text).toMatch(`Only 3 of the 5 drinks could be ${done}.`);
    expect(prices()).toEqual([...first, 680, 680]);
    expect(await act()).toBe(true);
    expect([prices(), app.state().toast]).toEqual([[...first, ...second], null]);
  });
});

describe('ending the day at 04:00, at 00:40 after drinks at 23:00 and 00:30', () => {
  const night = ['08T23:00', '09T00:30'].map((at) =>
    aDrink(`2027-01-${at.slice(0, 2)}`, { loggedAt: `2027-01-${at}:00.000+00:00` }),
  );
  const others = [
    aDrink('2027-01-08', { loggedAt: '2027-01-08T00:30:00.000+00:00' }),
    aDrink('2027-01-09', { loggedAt: '2027-01-09T09:00:00.000+13:00' }),
  ];

  let app;
  beforeEach(async () => {
    jest.setSystemTime(new Date('2027-01-09T00:40:00Z'));
    app = await openStore({ drinks: [...night, ...others] });
  });

  test('takes the drink since midnight back with Today, and no other', async () => {
    await app.saveSettings({ dayEndsAt: 4 });
    expect(app.state().today).toBe('2027-01-08');
    expect(app.onDisk()).toEqual([night[0], { ...night[1], dayKey: '2027-01-08' }, ...others]);
  });

  test.each([
    [[FAILS], /nothing has changed/],
    [[WORKS, FAILS], /^1 drink went back a day, but the hour couldn't be saved/],
  ])('says what a failure left, and can be tried again', async (writes, message) => {
    app.storage.plan('setItem', ...writes);
    expect(await app.saveSettings({ dayEndsAt: 4 })).toBe(false);
    expect(app.state().toast.text).toMatch(message);
    await app.saveSettings({ dayEndsAt: 4 });
    expect([app.state().today, app.onDisk()[1].dayKey]).toEqual(['2027-01-08', '2027-01-08']);
  });
});

test('deleting the drink just logged ends its Undo and empties its month', async () => {
  const app = await openStore();
  app.logDrink();
  app.deleteDrink(app.inMemory()[0].id);
  await settle();
  expect(app.state().pendingUndo).toBeNull();
  expect(app.state().journal.days.size).toBe(0);
});

test("editing another drink leaves the last tap's Undo alone", async () => {
  const app = await openStore({ drinks: [drink] });
  app.logDrink();
  app.editDrink(drink.id, { price: 600 });
  await settle();
  expect(app.state().pendingUndo).not.toBeNull();
});

test('removing a rate leaves the others', async () => {
  const app = await openStore({ rates: TRAVEL_RATES });
  await app.removeRate(TRAVEL_RATES[0]);
  expect(JSON.parse(app.storage.keys.rates)).toEqual(TRAVEL_RATES.slice(1));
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
