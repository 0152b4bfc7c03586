import { aDrink } from '../../../test/journals';
import { DRINK, faultIn, ownFields } from './checks';
import { readValues } from './readRecords';

test.each([1900, 2000, 2026, 2028, 2030, 2032, 2040, 2100])(
  'the valid days of %d are those of the calendar',
  (year) => {
    const twoDigits = (count) =>
      Array.from({ length: count }, (_, index) => String(index).padStart(2, '0'));
    const days = twoDigits(14).flatMap((month) =>
      twoDigits(33).map((day) => `${year}-${month}-${day}`),
    );
    expect(days.filter((day) => !faultIn(aDrink(day), DRINK))).toEqual(
      days.filter((day) => new Date(day).toJSON()?.startsWith(day)),
    );
  },
);

test.each([null, 7, '', ' Stout', 'Two\nlines', 'x'.repeat(41)])('%j is no name', (name) => {
  expect(faultIn(aDrink('2027-01-08', { name }), DRINK)).toBe(
    'A drink on 8 Jan 2027 has no valid name.',
  );
});

const { settings } = require('../../../test/fixtures/export-3.json');
const { TH } = settings.usualByRegion;

test.each([
  { formatVersion: '3' },
  { usualByRegion: null },
  { usualByRegion: { MARS: TH } },
  { usualByRegion: { TH: null } },
  { usualByRegion: { TH: { ...TH, note: 'x' } } },
  { usualByRegion: { TH: { ...TH, defaultAbvPct: 40 } } },
  { lastExportedAt: 'Friday' },
  { lastImport: { ...settings.lastImport, idPrefix: '' } },
])('settings with %j fail their checks', (changes) => {
  expect(readValues({ settings: { ...settings, ...changes } }).cause).toMatch(
    /^The setup has no valid/,
  );
});

test('a field that settings of this format have lost is a fault, and is given no default', () => {
  const { dayEndsAt, ...rest } = settings;
  expect(readValues({ settings: rest }).cause).toBe('The setup has no valid end of the day.');
});

test.each([{}, { name: 'Stout' }])('a drink with %j keeps just its own fields', (changes) => {
  const drink = aDrink('2027-01-08', changes);
  expect(ownFields({ ...drink, note: 'x' }, DRINK)).toStrictEqual(drink);
});
