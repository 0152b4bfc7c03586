import * as fc from 'fast-check';
import {
  aDrink,
  aRate,
  exportOf,
  ratesAmong,
  storedKeys,
  TRAVEL_RATES,
  travelDrinks,
  UK_SETTINGS,
} from '../../../test/journals';
import { createMemoryStorage, FAILS, WORKS } from '../../../test/memoryStorage';
import { openStore, settle, withFakeTime } from '../../../test/stores';
import { restoreText } from '../../journal/backup/summaries';

withFakeTime();

const DAY = '2027-01-08';
const years = (count) => travelDrinks({ count, days: 3650, today: DAY });
const [first, second] = [aDrink(DAY), aDrink('2024-02-29')];

async function restore(app, file, prefersExport) {
  const { records, summary } = await app.pick(file);
  return app.restore(records, prefersExport ?? summary.isEmpty);
}

test.each([0, 1, 2, 3])('a restore cut off after %d writes can be run again', async (writes) => {
  const journal = { drinks: years(5001), rates: TRAVEL_RATES };
  const cutOff = await openStore({ settings: { region: 'US' } });
  cutOff.storage.plan('setItem', ...Array(writes).fill(WORKS), FAILS);
  expect(await restore(cutOff, exportOf(journal))).toBe(false);
  expect(cutOff.inMemory()).toHaveLength(cutOff.onDisk().length);

  const app = await cutOff.relaunch();
  expect(await restore(app, exportOf(journal))).toBe(true);
  expect(app.storage.keys).toEqual(storedKeys(journal));
  expect(await app.pick(exportOf(journal))).toBeNull();
  expect(app.state().toast.text).toMatch(/already has everything/);
});

test('whatever any actions save also opens, exports and restores', async () => {
  const amount = fc.oneof(
    fc.integer({ min: 0, max: 7 }),
    fc.constantFrom(20, 5000, 1e8, 1e8 + 1, 4.125, -1, NaN, '5', null, undefined),
  );
  const code = fc.constantFrom('GBP', 'JPY', 'KWD', 'ZZZ', 'gbp');
  const one = (fields) =>
    fc.oneof(...Object.entries(fields).map(([name, value]) => fc.record({ [name]: value })));
  const drink = one({
    price: amount,
    volumeMl: amount,
    abvPct: amount,
    currency: code,
    name: fc.constantFrom('"Old Tom", {cask} 🍺', '', ' x', 'x'.repeat(41), 7),
    dayKey: fc.constantFrom('2020-02-29', '2027-02-29'),
  }).map((changes) => ({ ...first, count: 2, ...changes }));
  const action = (name, argument = fc.constant()) => fc.tuple(fc.constant(name), argument);
  const actions = fc.array(
    fc.oneof(
      action('logDrink', drink),
      action('addDrinks', drink),
      action('editDrink', drink),
      action('deleteDrink'),
      action('undo'),
      action(
        'saveSettings',
        one({
          usualPriceMinor: amount,
          dayEndsAt: amount,
          weeklyIntention: amount,
          logCurrency: code,
        }),
      ),
      action(
        'saveRates',
        fc.tuple(code, code, amount).map((rate) => [aRate(...rate)]),
      ),
    ),
    { maxLength: 15, size: 'max' },
  );

  async function play(series) {
    const app = await openStore();
    for (const [name, argument] of series) {
      if (/^(edit|delete)/.test(name)) app[name](app.inMemory()[0]?.id, argument);
      else app[name](argument);
      await settle();
    }
    const reopened = await app.relaunch();
    expect(reopened.records()).toEqual(app.records());
    await reopened.exportJournal();
    const newPhone = await openStore({ settings: null });
    await restore(newPhone, reopened.shared().text);
    expect(newPhone.records()).toEqual(app.records());
    jest.clearAllTimers();
  }
  await fc.assert(fc.asyncProperty(actions, play), { seed: 39, numRuns: 100 });
});

test('a journal with the most rates restores, and one more is refused', async () => {
  const codes = [...'ABCDEFG'].flatMap((a) =>
    [...'ABCDE'].flatMap((b) => [...'ABCDE'].map((c) => a + b + c)),
  );
  const rates = ratesAmong(codes, 15_000);
  const app = await openStore();
  expect(await restore(app, exportOf({ rates }))).toBe(true);
  expect(await app.saveRates([aRate('THB', 'GBP', 0.022)])).toBe(false);
  expect(await app.pick(exportOf({ rates: TRAVEL_RATES }))).toBeNull();
  expect(app.errors()).toEqual(
    Array(2).fill(expect.stringMatching(/at most 15,000 exchange rates/)),
  );
  expect((await app.relaunch()).records().rates).toHaveLength(15_000);
});

test('a restore past 100,000 drinks is refused whole', async () => {
  const app = await openStore();
  expect(await app.pick(exportOf({ drinks: years(100_001) }))).toBeNull();
  expect(app.errors()).toEqual([expect.stringMatching(/100,000/)]);
  expect(app.storage.setItem).not.toHaveBeenCalled();
});

test('a repeated id is added once, with only its own fields', async () => {
  const app = await openStore();
  await restore(
    app,
    exportOf({
      drinks: [
        { note: 'x', ...first },
        { ...first, price: 2 },
      ],
    }),
  );
  expect(app.storage.keys.drinks).toBe(JSON.stringify([first]));
});

test.each([true, false])(
  "a corrected price and other settings are taken if the export's are preferred: %s",
  async (prefersExport) => {
    const held = { drinks: [first], settings: UK_SETTINGS };
    const other = {
      drinks: [{ ...first, price: 720 }],
      settings: { ...UK_SETTINGS, region: 'TH' },
    };
    const app = await openStore(held);
    const { records, summary } = await app.pick(
      exportOf({ ...other, drinks: [...other.drinks, second] }),
    );
    expect(restoreText(summary)).toBe(
      'It adds 1 drink. No drink is removed.\n\nIt differs from this phone in 1 drink (price on 8 Jan 2027) and the settings (region).',
    );
    await app.restore(records, prefersExport);
    const { drinks, settings } = prefersExport ? other : held;
    expect((await app.relaunch()).records()).toEqual({
      drinks: [...drinks, second],
      settings,
      rates: [],
    });
  },
);

test('of a pair, the rate that is later in time stays, in either direction', async () => {
  const bangkok = { ...aRate('GBP', 'THB', 45), updatedAt: '2027-01-02T01:00:00.000+07:00' };
  const london = { ...aRate('THB', 'GBP', 0.023), updatedAt: '2027-01-01T20:00:00.000+00:00' };
  const app = await openStore({ rates: [bangkok] });
  await restore(app, exportOf({ rates: [london] }));
  expect(await app.pick(exportOf({ rates: [bangkok] }))).toBeNull();
  expect(app.records().rates).toEqual([london]);
  expect(app.state().toast.text).toMatch(/nothing to add.*more recent/);
});

test("a rate that was corrected without a new date is one of the export's versions", async () => {
  const corrected = [aRate('THB', 'GBP', 0.025)];
  const app = await openStore({ rates: [aRate('THB', 'GBP', 0.022)] });
  const { records, summary } = await app.pick(exportOf({ rates: corrected }));
  expect(restoreText(summary)).toMatch('differs from this phone in 1 exchange rate (GBP/THB).');
  await app.restore(records, true);
  expect(app.records().rates).toEqual(corrected);
});

test.each([
  [{}, /nothing that can be restored.*had not loaded/],
  [storedKeys(), /nothing to add.*had not loaded/],
])('raw text %# says that its drinks had not loaded', async (raw, message) => {
  const app = await openStore();
  await app.pick({ raw, unreadable: ['drinks'] });
  expect(app.state().toast.text).toMatch(message);
});

test('bad records are left out and counted, with the first cause', async () => {
  const file = exportOf({ drinks: [first, { ...second, price: '550' }, null] });
  const app = await openStore();
  expect(restoreText((await app.pick(file)).summary)).toMatch(
    "2 drinks can't be read, and will be left out. A drink on 29 Feb 2024 has no valid price.",
  );
  await restore(app, file);
  expect(app.onDisk()).toEqual([first]);
  await app.pick(file);
  expect(app.state().toast.text).toMatch(/nothing to add. 2 drinks/);
});

test("a damaged journal's raw text is exported as it stands, and restores", async () => {
  const keys = storedKeys({ drinks: [first, second], rates: TRAVEL_RATES });
  keys.drinks = keys.drinks.slice(0, -9);
  const app = await openStore(null, { storage: createMemoryStorage(keys) });
  await app.exportRawText();
  expect(JSON.parse(app.shared().text)).toEqual({ raw: keys, unreadable: [] });
  await app.eraseAll();
  await restore(app, app.shared().text);
  expect(app.records()).toEqual({ drinks: [first], settings: UK_SETTINGS, rates: TRAVEL_RATES });
});

test('it names the first few differences of each kind', async () => {
  const drinks = ['01', '02', '03', '04', '05'].map((day) => aDrink(`2027-01-${day}`));
  const changes = [{ price: 1 }, { name: 'Stout' }, { volumeMl: 1 }, { abvPct: 1 }, { price: 2 }];
  const app = await openStore({ drinks });
  const { summary } = await app.pick(
    exportOf({
      drinks: drinks.map((drink, index) => ({ ...drink, ...changes[index] })),
      settings: { ...UK_SETTINGS, usualPriceMinor: 1, weekStart: 'sun' },
      rates: TRAVEL_RATES,
    }),
  );
  expect(restoreText(summary)).toBe(
    'It adds 0 drinks, and adds or updates 4 exchange rates. No drink is removed.\n\nIt differs from this phone in ' +
      '5 drinks (price on 1 Jan 2027, name on 2 Jan 2027, size on 3 Jan 2027 and 2 more) and the settings (usual price and start of the week).',
  );
});

describe('of the settings', () => {
  const { settings: fixture } = require('../../../test/fixtures/export-3.json');
  const { TH } = fixture.usualByRegion;
  const settings = { ...fixture, usualByRegion: { TH, PH: { ...TH, logCurrency: 'PHP' } } };
  const reversed = (object) => Object.fromEntries(Object.entries(object).reverse());
  const elsewhere = { ...settings, ageConfirmed: false, lastExportedAt: null, lastImport: null };

  test("neither key order nor this phone's own notes make a difference", async () => {
    const app = await openStore({ settings });
    const usualByRegion = reversed({ ...settings.usualByRegion, TH: reversed(TH) });
    expect(await app.pick(exportOf({ settings: { ...elsewhere, usualByRegion } }))).toBeNull();
    expect(app.state().toast.text).toMatch(/already has everything/);
  });

  test("a region's usual drink is compared and taken, and those notes are not", async () => {
    const app = await openStore({ settings });
    const usualByRegion = { ...settings.usualByRegion, TH: { ...TH, usualPriceMinor: 1 } };
    await restore(app, exportOf({ settings: { ...elsewhere, usualByRegion } }), true);
    expect(JSON.parse(app.storage.keys.settings)).toEqual({ ...settings, usualByRegion });
  });
});

test('cancelling the picker is no error', async () => {
  const app = await openStore();
  app.files.pickText.mockResolvedValueOnce(null);
  expect([await app.offerRestore(), app.state().toast]).toEqual([null, null]);
});

test.each([
  [UK_SETTINGS, 'Its settings are used.'],
  [null, 'Setup is still needed afterwards.'],
])('before Setup, it says what becomes of the settings: %#', async (settings, text) => {
  const app = await openStore({ settings: null });
  const { records, summary } = await app.pick(exportOf({ drinks: [first], settings }));
  expect(restoreText(summary)).toMatch(text);
  await app.restore(records);
  expect(app.records()).toEqual({ drinks: [first], settings, rates: [] });
  expect(app.state().toast.text).toBe('Your export is restored.');
});

test('a journal with drinks keeps its own versions unless asked, and says that nothing changed', async () => {
  const app = await openStore({ drinks: [first] });
  await restore(app, exportOf({ drinks: [{ ...first, price: 1 }] }));
  expect(app.storage.setItem).not.toHaveBeenCalled();
  expect(app.state().toast.text).toBe('Nothing was changed.');
});

test('of a pair that is in the file twice, the newer rate is taken', async () => {
  const rates = [aRate('THB', 'GBP', 0.022), aRate('GBP', 'THB', 40, '2020-01-01')];
  const app = await openStore();
  await restore(app, exportOf({ rates }));
  expect(app.records().rates).toEqual([rates[0]]);
});
