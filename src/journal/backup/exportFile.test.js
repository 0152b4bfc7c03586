import { execFileSync } from 'node:child_process';
import { aDrink, aRate, exportOf, UK_SETTINGS } from '../../../test/journals';
import { aJournal } from '../../../test/rules';
import { flatten } from '../../../test/stores';
import { csvText } from '../spreadsheet/csv';
import { checkFileSize, readExport } from './exportFile';

const records = {
  drinks: [
    aDrink('2027-01-08'),
    aDrink('2024-02-29', { loggedAt: '2024-02-29T21:00Z', price: 100_000_000 }),
  ],
  settings: UK_SETTINGS,
  rates: [aRate('THB', 'GBP', 0.022)],
};
const file = exportOf(records);

const backwards = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

test.each([
  ['as written', JSON.stringify(file)],
  ['with a byte-order mark', `\uFEFF${JSON.stringify(file)}`],
  ['indented, with Windows line ends', JSON.stringify(file, null, 2).replaceAll('\n', '\r\n')],
  [
    'with tabs and old Mac line ends',
    `${JSON.stringify(file, null, '\t').replaceAll('\n', '\r')}\r`,
  ],
  ['with its keys in another order', JSON.stringify(file, backwards)],
])('an export reads the same %s', (_, text) => {
  expect(flatten(readExport(text).records)).toEqual(records);
});

const withDrink = (changes) => ({ drinks: [...file.drinks, aDrink('2027-01-08', changes)] });

test.each([
  ['price', withDrink({ price: '550' })],
  ['price', withDrink({ price: 5.5 })],
  ['price', withDrink({ price: 100_000_001 })],
  ['size', withDrink({ volumeMl: 5001 })],
  ['size', withDrink({ volumeMl: '568' })],
  ['ABV', withDrink({ abvPct: 40 })],
  ['day', withDrink({ dayKey: '2027-02-29' })],
  ['time', withDrink({ loggedAt: '2027-01-08T21:00:00' })],
  ['currency', withDrink({ currency: 'gbp' })],
  ['identifier', withDrink({ id: 'x'.repeat(65) })],
  ['weekly intention', { settings: { ...UK_SETTINGS, weeklyIntention: 100 } }],
  ['amount', { rates: [aRate('THB', 'GBP', 0)] }],
])('a record with no valid %s is left out, and the rest are read', (name, changes) => {
  const { records: read, unreadCount, cause } = readExport(JSON.stringify({ ...file, ...changes }));
  expect([flatten(read).drinks, unreadCount]).toEqual([records.drinks, 1]);
  expect(cause).toMatch(`has no valid ${name}.`);
});

test.each([
  [/isn't an export/, '[]'],
  [/isn't an export/, JSON.stringify({ ...file, formatVersion: '1' })],
  [/isn't an export/, JSON.stringify({ ...file, drinks: {} })],
  [/newer version/, '{"formatVersion":99}'],
  [/empty/, ' \n'],
  [/cut short/, JSON.stringify(file).slice(0, -9)],
  [/needs the other export/, csvText(aJournal(records))],
  [/needs the other export/, '\uFEFF"day";"time";"volume_ml"'],
])('a file is refused whole with %s', (cause, text) => {
  expect(() => readExport(text)).toThrow(cause);
});

test('a file may be 40 MB and no more', () => {
  expect(() => checkFileSize(40 * 1024 * 1024)).not.toThrow();
  expect(() => checkFileSize(40 * 1024 * 1024 + 1)).toThrow(/over 40 MB/);
});

test.each([
  [`'['.repeat(2e7) + ']'.repeat(2e7)`, 'more than any journal'],
  [`'[' + '{},'.repeat(13e6) + '{}]'`, 'more than any journal'],
  [`'[' + '0,'.repeat(2e7) + '0]'`, 'more than any journal'],
  [
    String.raw`'{"unreadable":[],"raw":{"drinks":"' + '\\u005b'.repeat(6e6) + '"}}'`,
    'more than any journal',
  ],
  [
    `JSON.stringify(exportOf({ drinks: travelDrinks({ count: 1e5, days: 3650, today: '2027-01-08' }) }))`,
    '100000',
  ],
])('under a 256 MB heap, file %# is refused or read', (source, outcome) => {
  const script = `
    const { readExport } = require('./scripts/loadSource').loadSource('src/journal/backup/exportFile.js');
    const { exportOf, travelDrinks } = require('./test/journals');
    try {
      console.log(Object.values(readExport(${source}).records).filter(Array.isArray).flat().length);
    } catch (error) {
      console.log(error.message);
    }`;
  expect(
    String(execFileSync(process.execPath, ['--max-old-space-size=256', '-e', script])),
  ).toMatch(outcome);
});
