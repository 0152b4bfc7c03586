import * as fc from 'fast-check';
import { aDrink, SHARED } from '../../../test/journals';
import { aJournal, british } from '../../../test/rules';
import { german, preview } from '../../../test/spreadsheets';
import { cleanName } from '../drinks/names';
import { dayOf } from '../time/dayEnd';
import { timestampOf } from '../time/timestamps';
import { csvText } from './csv';

const pint = aDrink('2027-01-08', { loggedAt: '2027-01-08T21:40:12.000+00:00' });

const linesOf = (journal, format = british) => csvText(aJournal(journal), format).split('\n');

test('drinks are listed oldest first, with their real moment and a price in its own decimals', () => {
  const drinks = [
    aDrink('2027-01-08', { ...SHARED, loggedAt: '2027-01-09T01:30:00.000+07:00' }),
    pint,
    aDrink('2026-12-31', { volumeMl: 354.882, abvPct: 4.5, price: 1250, currency: 'KWD' }),
    aDrink('2026-12-01', { volumeMl: 330, price: 650, currency: 'JPY', name: 'Asahi' }),
  ];
  expect(linesOf({ drinks })).toEqual([
    '\uFEFFday,time,volume_ml,abv_pct,units,price,currency,shared,logged_at,name',
    '2026-12-01,12:00,330,5,1.65,650,JPY,false,2026-12-01T12:00:00.000+00:00,Asahi',
    '2026-12-31,12:00,354.882,4.5,1.60,1.250,KWD,false,2026-12-31T12:00:00.000+00:00,',
    '2027-01-08,21:40,568,5,2.84,5.50,GBP,false,2027-01-08T21:40:12.000+00:00,',
    '2027-01-08,01:30,568,5,2.84,0.00,GBP,true,2027-01-09T01:30:00.000+07:00,',
    '',
  ]);
});

test('standard drinks take the place of units where they are the measure', () => {
  const settings = { alcoholMeasure: 'standard', region: 'US' };
  const [header, line] = linesOf({ drinks: [pint], settings });
  expect(header).toContain('abv_pct,standard_drinks,price');
  expect(line).toContain(',5,1.60,');
});

test('a phone with a decimal comma writes semicolons', () => {
  expect(linesOf({ drinks: [pint] }, german)[1]).toBe(
    '2027-01-08;21:40;568;5;2,84;5,50;GBP;false;2027-01-08T21:40:12.000+00:00;',
  );
});

test.each([
  ['=1+1', "'=1+1"],
  ['@home', "'@home"],
  ["'=1+1", "''=1+1"],
  ["'t IJ", "'t IJ"],
  ['The "Bell", Bath', '"The ""Bell"", Bath"'],
  ['x;=1+1', '"x;=1+1"'],
])('the name %s stays text, as %s', (name, cell) => {
  expect(linesOf({ drinks: [{ ...pint, name }] })[1].split('+00:00,')[1]).toBe(cell);
});

const anyName = fc.oneof(
  fc.constantFrom('', '=1+1', "'-", '-', 'NA', 'no', '7', '1,5', '"', 'a;b', 'Date', '🍺, "x"'),
  fc.string({ unit: 'grapheme', maxLength: 45 }).filter((name) => !name.includes('\uFFFD')),
);

const anyDrink = fc
  .record({
    instant: fc.integer({ min: Date.UTC(2015, 0), max: Date.UTC(2027, 0, 8, 20) }),
    offset: fc.constantFrom(null, 0, 60, -480, 345, 840),
    dayEndsAt: fc.integer({ min: 0, max: 6 }),
    volumeMl: fc.constantFrom(1, 12, 330, 354.882, 567.8112, 5000),
    abvPct: fc.constantFrom(0, 0.05, 0.5, 4.125, 5, 20),
    price: fc.oneof(fc.constantFrom(0, 1250, 50_000), fc.nat(1_000_000)),
    currency: fc.constantFrom('GBP', 'JPY', 'KWD', 'VND', 'ALL', 'ZZZ'),
    shared: fc.boolean(),
    name: anyName.map((name) => cleanName(name) || undefined),
  })
  .map(({ instant, offset, dayEndsAt, ...details }) => {
    const loggedAt =
      offset === null ? new Date(instant).toISOString() : timestampOf(instant, offset);
    const dayKey = dayOf(loggedAt, dayEndsAt);
    return { ...details, ...(details.shared && SHARED), loggedAt, dayKey };
  });

test('any journal comes back from its CSV, on an English or a German phone, and only once', () => {
  const anyPhone = fc.constantFrom(british, german);
  const inOrder = (drinks) => [...drinks].sort((a, b) => a.loggedAt.localeCompare(b.loggedAt));
  const comesBack = fc.property(
    fc.uniqueArray(anyDrink, { minLength: 1, maxLength: 5, selector: (drink) => drink.loggedAt }),
    anyPhone,
    anyPhone,
    fc.integer({ min: 0, max: 6 }),
    (drinks, writer, format, dayEndsAt) => {
      const text = csvText(aJournal({ drinks }), writer);
      const imported = preview(text, { format, settings: { dayEndsAt } });
      expect(imported.asked).toEqual([]);
      expect(inOrder(imported.drinks)).toMatchObject(inOrder(drinks));
      expect(preview(text, { format, drinks }).drinks).toEqual([]);
    },
  );
  fc.assert(comesBack, { seed: 19, numRuns: 300 });
});

test('a late drink keeps its day when the columns are moved, and a row of totals asks nothing', () => {
  const { asked, drinks } = preview([
    'logged_at,price,currency,time,day',
    '2026-07-03T01:30:05.000+07:00,120,THB,01:30,2026-07-02',
    ',120,,,Total',
  ]);
  expect(drinks).toMatchObject([
    { dayKey: '2026-07-02', loggedAt: '2026-07-03T01:30:05.000+07:00' },
  ]);
  expect(asked).toEqual([]);
});

test('a day or a time that was edited in the spreadsheet outweighs logged_at', () => {
  const { each } = preview([
    'day,time,price,logged_at',
    '2026-07-02,21:40,5.50,2026-07-03T21:40:12.000+07:00',
    '2026-07-03,19:00,5.50,2026-07-03T21:40:12.000+07:00',
  ]);
  expect(each('loggedAt')).toEqual([
    '2026-07-02T21:40:00.000+01:00',
    '2026-07-03T19:00:00.000+01:00',
  ]);
});
