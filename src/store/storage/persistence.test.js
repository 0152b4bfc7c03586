import moment from 'moment';
import { aDrink, aRate, storedKeys, travelDrinks, UK_SETTINGS } from '../../../test/journals';
import { createMemoryStorage, FAILS, WORKS } from '../../../test/memoryStorage';
import { weekFigures } from '../../../test/rules';
import { openStore, settle, withFakeTime } from '../../../test/stores';
import { createPersistence } from './persistence';

withFakeTime();

const DAY = '2027-01-08';
const years = (count) => travelDrinks({ count, days: 3650, today: DAY });
const writtenKeys = (app) => app.storage.setItem.mock.calls.map(([key]) => key);

function open(keys, ...reads) {
  const storage = createMemoryStorage(keys);
  storage.plan('getItem', ...reads);
  return openStore(null, { storage });
}

describe('reading', () => {
  test('missing keys are an empty journal, and opening writes nothing', async () => {
    const app = await open({});
    expect(app.state().journal).toMatchObject({ settings: null, rates: [] });
    expect(app.storage.keys).toEqual({});
  });

  test.each([
    ['drinks', '[{"id"', /cut short or garbled/],
    ['drinks', '', /cut short or garbled/],
    ['drinks', 'null', /cut short or garbled/],
    ['drinks.20', '[null]', /cut short or garbled/],
    [
      'drinks',
      JSON.stringify([aDrink(DAY, { price: '550' })]),
      /A drink on 8 Jan 2027 has no valid price/,
    ],
    ['rates', '{}', /cut short or garbled/],
    ['settings', '[]', /cut short or garbled/],
    ['settings', JSON.stringify({ ...UK_SETTINGS, region: 'toString' }), /region/],
  ])('%s holding %s is a failure, after which nothing is written', async (key, text, cause) => {
    const app = await open({ ...storedKeys(), [key]: text });
    expect(app.state()).toMatchObject({
      journal: null,
      readFailure: { cause: expect.stringMatching(cause) },
    });
    expect(await app.saveSettings(UK_SETTINGS)).toBe(false);
    expect(writtenKeys(app)).toEqual([]);
  });

  test('Z times, future dates and any three capitals pass', async () => {
    const drinks = [aDrink('2099-01-01', { loggedAt: '2099-01-01T21:00:00Z', currency: 'ZZZ' })];
    expect((await openStore({ drinks })).inMemory()).toEqual(drinks);
  });

  test('Retry opens the journal once storage answers again', async () => {
    const app = await open(storedKeys({ drinks: [aDrink(DAY)] }), FAILS, FAILS);
    await app.read();
    expect(app.state().readFailure.cause).toMatch(/did not load/);
    await app.read();
    expect(app.state().readFailure).toBeNull();
    expect(app.inMemory()).toHaveLength(1);
  });

  test('a key that fails and then goes missing is still a failure', async () => {
    const app = await open(storedKeys({ drinks: [aDrink(DAY)] }), WORKS, WORKS, FAILS);
    delete app.storage.keys.drinks;
    await app.read();
    expect(app.state()).toMatchObject({
      journal: null,
      readFailure: { cause: expect.stringMatching(/reopen/) },
    });
  });

  test('and so is one that was garbled and then goes missing', async () => {
    const app = await open({ ...storedKeys(), drinks: '[{' });
    delete app.storage.keys.drinks;
    expect([await app.retry(), app.state().journal]).toEqual([false, null]);
  });

  test('drinks found without settings survive Setup', async () => {
    const drinks = [aDrink(DAY)];
    const app = await openStore({ drinks, settings: null });
    await app.saveSettings(UK_SETTINGS);
    expect([app.inMemory(), app.onDisk()]).toEqual([drinks, drinks]);
  });
});

describe('a long journal', () => {
  test('of 19,990 drinks opens, and a tap parses no stored date and writes one key', async () => {
    const drinks = years(19_990).filter((drink) => drink.dayKey < DAY);
    const app = await openStore({ drinks });
    expect(app.inMemory()).toHaveLength(drinks.length);
    app.storage.getItem.mockClear();
    const parsers = [jest.spyOn(Date, 'parse'), jest.spyOn(moment, 'utc')];

    app.logDrink();
    weekFigures(app.state().journal, DAY);
    await settle();

    const parsed = parsers.flatMap((parser) => parser.mock.calls.map(([text]) => text));
    const stored = new Set(drinks.flatMap((drink) => [drink.loggedAt, drink.createdAt]));
    expect(parsed.filter((text) => stored.has(text))).toEqual([]);
    expect(parsed.length).toBeLessThan(20);
    expect(writtenKeys(app)).toEqual(['drinks.4']);
    expect(app.storage.getItem).not.toHaveBeenCalled();
    parsers.forEach((parser) => parser.mockRestore());
  });

  test('has three keys up to 5,000 drinks, then fills the first key with room', async () => {
    const drinks = years(4999);
    const app = await openStore({ drinks });
    app.logDrink();
    await settle();
    expect(Object.keys(app.storage.keys).sort()).toEqual(['drinks', 'rates', 'settings']);

    app.logDrink();
    app.deleteDrink(drinks[7].id);
    app.logDrink();
    app.editDrink(drinks[8].id, { ...drinks[8], price: 1 });
    await settle();
    expect(writtenKeys(app)).toEqual(['drinks', 'drinks.2', 'drinks', 'drinks', 'drinks']);
    expect(app.onDisk()).toEqual(app.inMemory());
  });

  test('refuses a tap past 100,000 drinks, also one that counted on a failed Undo', async () => {
    const app = await openStore({ drinks: years(99_999) });
    app.storage.plan('setItem', WORKS, FAILS);
    app.logDrink();
    app.undo();
    app.logDrink();
    await settle();
    expect(await app.logDrink()).toBe(false);
    expect(app.inMemory()).toHaveLength(100_000);
    expect(app.errors().map((text) => text.includes('100,000'))).toEqual([false, true, true]);
  });
});

describe('a write', () => {
  test.each([
    ['a missing setting', (app) => app.saveSettings({ usualPriceMinor: undefined })],
    ['a misspelt setting', (app) => app.saveSettings({ dayEnd: 4 })],
    ['an hour out of range', (app) => app.saveSettings({ dayEndsAt: 7 })],
    ['a drink with no size', (app) => app.addDrinks({ ...aDrink(DAY), volumeMl: NaN, count: 2 })],
    ['a rate of 0', (app) => app.saveRates([aRate('THB', 'GBP', 0)])],
  ])('of %s is refused and reported before anything is stored', async (_, act) => {
    const app = await openStore();
    expect(await act(app)).toBe(false);
    expect(writtenKeys(app)).toEqual([]);
    expect(app.reportError).toHaveBeenCalledTimes(1);
  });

  test('that touches two keys is refused whole', async () => {
    const storage = createMemoryStorage(storedKeys());
    const persistence = createPersistence({ storage, spareCopy: { checkNoneLost() {} } });
    await persistence.open();
    const saving = persistence.save((journal) => ({
      ...journal,
      rates: [],
      drinks: [aDrink(DAY)],
    }));
    await expect(saving).rejects.toThrow(/both "rates" and "drinks"/);
    expect(storage.setItem).not.toHaveBeenCalled();
  });

  test('for a tap or an Undo serialises only that drink', async () => {
    const drinks = years(4990);
    const app = await openStore({ drinks });
    const stringify = jest.spyOn(JSON, 'stringify');
    app.logDrink();
    app.logDrink();
    app.undo();
    await settle();
    const longest = Math.max(...stringify.mock.results.map(({ value }) => value.length));
    stringify.mockRestore();
    expect(longest).toBeLessThan(300);
    expect(app.storage.keys.drinks).toBe(JSON.stringify(app.inMemory()));
  });

  test('is sound after text that another program indented', async () => {
    const drinks = years(3);
    const app = await open({ ...storedKeys(), drinks: `${JSON.stringify(drinks, null, 2)}\n` });
    await app.deleteDrink(drinks[2].id);
    expect(app.onDisk()).toEqual(drinks.slice(0, 2));
  });
});
