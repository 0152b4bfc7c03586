import { aDrink, aRate, exportOf, UK_SETTINGS } from '../../../test/journals';
import { backupText, planRestore, readBackup } from './backup';

const records = {
  drinks: [aDrink('2027-01-08'), aDrink('2024-02-29', { loggedAt: '2024-02-29T21:00Z' })],
  settings: UK_SETTINGS,
  rates: [aRate('THB', 'GBP', 0.022)],
};
const file = exportOf(records);
const read = (text) => readBackup({ size: text.length, text: async () => text });

const backwards = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

test('an export holds its version, its time and the records as stored', () => {
  expect(JSON.parse(backupText(records, file.exportedAt))).toEqual(file);
});

test.each([
  ['as written', JSON.stringify(file)],
  ['with a byte-order mark', `\uFEFF${JSON.stringify(file)}`],
  ['indented, with Windows line ends', JSON.stringify(file, null, 2).replaceAll('\n', '\r\n')],
  [
    'with tabs and old Mac line ends',
    `${JSON.stringify(file, null, '\t').replaceAll('\n', '\r')}\r`,
  ],
  ['with its keys in another order', JSON.stringify(file, backwards)],
  ['with fields that are not ours', JSON.stringify(file).replaceAll('"id"', '"note":"x","id"')],
])('an export reads the same %s', async (_, text) => {
  expect(JSON.stringify(await read(text))).toBe(JSON.stringify(records));
});

const withDrink = (changes) => ({
  ...file,
  drinks: [...file.drinks, aDrink('2027-01-08', changes)],
});

test.each([
  [/not an export|isn't an export/, []],
  [/no valid formatVersion/, { ...file, formatVersion: '1' }],
  [/newer version \(format 2\)/, { ...file, formatVersion: 2 }],
  [/exportedAt/, { ...file, exportedAt: 5 }],
  [/drinks .* not a list/, { ...file, drinks: {} }],
  [/entry 3, price should be a whole number/, withDrink({ price: '550' })],
  [/entry 3, price should be a whole number/, withDrink({ price: 5.5 })],
  [/entry 3, price should be at most/, withDrink({ price: 100000001 })],
  [/entry 3, volumeMl should be from 1 to 5000/, withDrink({ volumeMl: 5001 })],
  [/entry 3, abvPct should be from 0 to 20/, withDrink({ abvPct: 40 })],
  [/entry 3, dayKey/, withDrink({ dayKey: '2027-02-29' })],
  [/entry 3, loggedAt/, withDrink({ loggedAt: '2027-01-08T21:00:00' })],
  [/entry 3, currency/, withDrink({ currency: 'gbp' })],
  [/entry 3, id/, withDrink({ id: 'x'.repeat(65) })],
  [/settings .* not a record/, { ...file, settings: null }],
  [/weeklyIntention/, { ...file, settings: { ...UK_SETTINGS, weeklyIntention: 100 } }],
  [/perDisplayUnit/, { ...file, rates: [aRate('THB', 'GBP', 0)] }],
  [/more than 5000/, { ...file, rates: Array(5001).fill(file.rates[0]) }],
])('a file is refused with %s', async (cause, content) => {
  await expect(read(JSON.stringify(content))).rejects.toThrow(cause);
});

test('an empty or cut-off file is refused', async () => {
  await expect(read(' \n')).rejects.toThrow(/empty/);
  await expect(read(JSON.stringify(file).slice(0, -9))).rejects.toThrow(/complete JSON/);
});

test('a file over 40 MB is refused unread', async () => {
  const text = jest.fn();
  await expect(readBackup({ size: 40 * 1024 * 1024 + 1, text })).rejects.toThrow(/over 40 MB/);
  expect(text).not.toHaveBeenCalled();
});

describe('a restore', () => {
  const [first, second] = records.drinks;
  const held = { drinks: [], rates: [], settings: { ...UK_SETTINGS, region: 'US' } };

  test('adds each new id once', () => {
    const backup = {
      ...records,
      drinks: [{ ...first, price: 1 }, second, { ...second, price: 2 }],
    };
    expect(planRestore({ ...held, drinks: [first] }, backup).drinks).toEqual([second]);
  });

  test('keeps the newer rate of a pair, in either direction', () => {
    const ratesAfter = (rate) => planRestore({ ...held, rates: [rate] }, records).rates;
    const newer = aRate('GBP', 'THB', 45, '2027-01-02');
    expect(ratesAfter(newer)).toEqual([newer]);
    expect(ratesAfter(aRate('GBP', 'THB', 45, '2026-12-31'))).toEqual(records.rates);
  });

  test("takes the file's settings only for a journal with no drinks", () => {
    expect(planRestore(held, records).settings).toEqual(UK_SETTINGS);
    expect(planRestore({ ...held, drinks: [first] }, records).settings).toBeNull();
  });
});

test('a file of exactly 40 MB and a price of exactly a million are within bounds', async () => {
  const text = JSON.stringify(withDrink({ price: 100_000_000 }));
  const backup = await readBackup({ size: 40 * 1024 * 1024, text: async () => text });
  expect(backup.drinks[2].price).toBe(100_000_000);
});

test('the newer of two rates is the later in time, whatever their clocks read', () => {
  const bangkok = { ...aRate('THB', 'GBP', 0.021), updatedAt: '2027-01-02T01:00:00.000+07:00' };
  const london = { ...aRate('THB', 'GBP', 0.023), updatedAt: '2027-01-01T20:00:00.000+00:00' };
  const plan = planRestore({ ...records, rates: [bangkok] }, { ...records, rates: [london] });
  expect(plan.rates).toEqual([london]);
});
