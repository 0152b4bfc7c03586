import { aDrink, UK_SETTINGS } from '../../../test/journals';
import { british } from '../../../test/rules';
import { alcoholIn, measuresOf } from './measures';

const drinks = (count, volumeMl, abvPct) =>
  Array.from({ length: count }, () => aDrink('2027-01-08', { volumeMl, abvPct }));

test.each([
  [473, 'oz', '16 oz'],
  [568, 'oz', '19.2 oz'],
  [354.882, 'ml', '355 ml'],
  [1136, 'ml', '1,136 ml'],
])('%d ml in %s reads %s', (ml, unit, text) => {
  expect(british.volume(ml, unit)).toBe(text);
});

test.each([
  [1, 330, 5, 'units', 'UK_IE', 1.7],
  [1, 330, 5, 'units', 'US', 1.7],
  [3, 568, 5, 'units', 'UK_IE', 8.5],
  [3, 568, 5, 'standard', 'UK_IE', 8.4],
  [1, 473, 5, 'standard', 'US', 1.3],
  [1, 341, 5, 'standard', 'CA', 1],
  // Published by Alcohol Change UK, Australia's Department of Health and the NIAAA.
  [1, 568, 4, 'units', 'UK_IE', 2.3],
  [1, 568, 5.2, 'units', 'UK_IE', 3],
  [1, 425, 4.8, 'standard', 'AU_NZ', 1.6],
  [1, 375, 3.5, 'standard', 'AU_NZ', 1],
  [1, 355, 5, 'standard', 'US', 1],
])(
  '%d × %d ml at %d per cent, as %s in %s, is %d',
  (count, ml, abv, alcoholMeasure, region, amount) => {
    expect(alcoholIn(measuresOf(drinks(count, ml, abv)), { alcoholMeasure, region })).toBe(amount);
  },
);

test("a day's measure gives volume and alcohol, to one decimal", () => {
  expect(british.measure(measuresOf(drinks(2, 568, 5)), UK_SETTINGS)).toBe('1,136 ml · 5.7 units');
  expect(british.measure(measuresOf(drinks(1, 568, 5.2)), UK_SETTINGS)).toBe('568 ml · 3.0 units');
});

// One decimal of a single drink would hide a slightly wrong constant.
test.each([
  ['UK_IE', 280.1],
  ['US', 160.1],
  ['CA', 166.6],
  ...['AU_NZ', 'EU', 'PH', 'TH', 'ASIA_ME'].map((region) => [region, 224.1]),
])('the 2,240.76 g in a hundred pints are, in %s, %d standard drinks', (region, amount) => {
  expect(alcoholIn(measuresOf(drinks(100, 568, 5)), { alcoholMeasure: 'standard', region })).toBe(
    amount,
  );
});
