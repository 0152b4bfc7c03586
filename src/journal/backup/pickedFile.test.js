import { Buffer } from 'node:buffer';
import {
  aDrink,
  aRate,
  exportOf,
  HARD_NAMES,
  storedKeys,
  UK_SETTINGS,
} from '../../../test/journals';
import { flatten } from '../../../test/stores';
import { readPickedFile } from './pickedFile';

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
  expect(flatten(readPickedFile(text).records)).toEqual(records);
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
  const {
    records: read,
    rejected,
    cause,
  } = readPickedFile(JSON.stringify({ ...file, ...changes }));
  expect([flatten(read).drinks, Object.values(rejected).flat().length]).toEqual([
    records.drinks,
    1,
  ]);
  expect(cause).toMatch(`has no valid ${name}.`);
});

test.each([
  [/isn't an export/, '[]'],
  [/isn't an export/, JSON.stringify({ ...file, formatVersion: '1' })],
  [/isn't an export/, JSON.stringify({ ...file, drinks: {} })],
  [/newer version/, '{"formatVersion":99}'],
  [/isn't an export/, JSON.stringify({ raw: {} })],
  [/more than any journal/, '['.repeat(130_000)],
  [/more than any journal/, `{"drinks":${'""'.repeat(2_400_000)}`],
  [
    /more than any journal/,
    JSON.stringify({ raw: { rates: null, drinks: '['.repeat(130_000) }, unreadable: [] }),
  ],
  [/nothing that can be restored. That file is cut short/, '{"raw":{"settings":"{'],
  [/empty/, ' \n'],
  [/newer version/, JSON.stringify({ ...file, formatVersion: 99 }).slice(0, 400)],
  [/nothing that can be restored. That file is cut short/, JSON.stringify(file).slice(0, 90)],
  [/nothing that can be restored.$/, '{"formatVersion":3,"drinks":[],"rates":[]}'],
  [/“Import a spreadsheet” in Settings/, 'day,time,volume_ml\n2027-01-08,21:40,568\n'],
  [/“Import a spreadsheet” in Settings/, '\uFEFFMy beers\r\n"Date";"Drinks"'],
  [/another text encoding/, String(Buffer.from(`\uFEFF${JSON.stringify(file)}`, 'utf16le'))],
])('a file is refused whole with %s', (cause, text) => {
  expect(() => readPickedFile(text)).toThrow(cause);
});

test.each([
  ['a photo', String(Buffer.from('ffd8ffe000104a46494600012c2c', 'hex'))],
  ['rich text', String.raw`{\rtf1\ansi{\fonttbl\f0 Helvetica;} Two pints, Friday}`],
  ["another app's file", '{"entries":[{"date":"2027-01-08"}]}'],
  ["another app's broken file", '{"entries":[{"drinks":2}'],
  ['a mail that quotes an export', `Here it is:\n${JSON.stringify(file, null, 2)}`],
  ['a note', 'Two pints on Friday'],
])("%s isn't an export, and no more is said", (_, text) => {
  expect(() => readPickedFile(text)).toThrow(/^That file isn't an export from this app\.$/);
});

describe('with awkward names', () => {
  const NAMES = [
    ...HARD_NAMES,
    'a\\',
    '{',
    '{"dayKey":1}',
    '"settings":{}',
    '"formatVersion":99',
    '"unreadable"',
    '👨‍👩‍👧‍👦'.repeat(40),
  ];
  const { settings } = require('../../../test/fixtures/export-3.json');
  const named = {
    ...records,
    settings,
    drinks: NAMES.map((name) => aDrink('2027-01-08', { name })),
  };
  const asString = (text) => JSON.stringify(text).slice(1, -1);

  test.each([
    ['an export', exportOf(named), String],
    ['a raw text', { raw: storedKeys(named), unreadable: [] }, asString],
  ])('%s that is cut anywhere, or ends in zeros, gives every whole record', (_, content, spell) => {
    const text = JSON.stringify(content);
    for (let length = 400; length < text.length; length += 1) {
      const cut = text.slice(0, length);
      const isWhole = (record) => cut.includes(spell(JSON.stringify(record)));
      const reading = readPickedFile(length % 2 ? cut : cut.padEnd(text.length, '\0'));
      expect(reading.rejected).toMatchObject({ drinks: [], rates: [] });
      expect({ ...flatten(reading.records), gaps: reading.gaps }).toEqual({
        drinks: named.drinks.filter(isWhole),
        settings: isWhole(settings) ? settings : null,
        rates: named.rates.filter(isWhole),
        gaps: ['that file is cut short or garbled'],
      });
    }
  });

  test('an indented export in another order is read although it is cut short', () => {
    const text = JSON.stringify(exportOf(named), backwards, 2).slice(0, -1);
    expect(flatten(readPickedFile(text).records)).toEqual(named);
  });
});

test('an export that was saved again as Windows text says that its letters are garbled', () => {
  const text = JSON.stringify({ ...file, ...withDrink({ name: 'Kölsch' }) });
  expect(readPickedFile(text).cause).toBeNull();
  expect(readPickedFile(String(Buffer.from(text, 'latin1'))).cause).toMatch(/letters are garbled/);
});

test('a raw text says which of its lists are cut short, and nothing of a sound one', () => {
  const gapsWith = (texts) =>
    readPickedFile(JSON.stringify({ raw: { ...storedKeys(records), ...texts }, unreadable: [] }))
      .gaps;
  expect(gapsWith({})).toEqual([]);
  expect(gapsWith({ rates: '[', drinks: '[', 'drinks.2': '[' })).toEqual([
    'the stored drinks and exchange rates are cut short or garbled',
  ]);
});
