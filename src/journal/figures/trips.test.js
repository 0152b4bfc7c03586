import { aDrink, aRate, SHARED } from '../../../test/journals';
import { aJournal } from '../../../test/rules';
import { addDays, monthRange } from '../time/calendar';
import { rangeLabel } from '../time/dateLabels';
import { tripsTouching } from './trips';

const BAHT = { currency: 'THB', price: 12000 };

const tripsOf = (drinks, month) =>
  tripsTouching(
    aJournal({ drinks, rates: [aRate('THB', 'GBP', 0.022)] }),
    'THB',
    monthRange(month),
  );
const labels = (trips) => trips.map((trip) => rangeLabel(trip, '2026-12-31'));

test.each(['2026-11', '2026-12'])("a trip over a month's end is whole from %s", (month) => {
  const drinks = Array.from({ length: 54 }, (_, index) =>
    aDrink(addDays('2026-11-25', index % 14), { ...BAHT, ...(index < 2 && SHARED) }),
  );
  const trips = tripsOf([...drinks, aDrink('2026-10-30', BAHT)], month);
  expect(trips).toMatchObject([{ count: 54, minor: 624000, converted: 13728 }]);
  expect(labels(trips)).toEqual(['25 Nov – 8 Dec']);
});

// A word is a day of December. B is paid in baht and P in pounds, and a small letter is shared.
const KINDS = { B: BAHT, b: { ...BAHT, ...SHARED }, P: {}, p: SHARED };

test.each([
  ['seven days without one do not end it', 'B . . . . . . . B', ['1–9 Dec']],
  ['eight days do', 'B . . . . . . . . B', ['10 Dec', '1 Dec']],
  ['a day paid only in pounds ends it', 'B B P B', ['4 Dec', '1–2 Dec']],
  ['a shared drink in baht on such a day is its last', 'B bP B', ['3 Dec', '1–2 Dec']],
  ['a day paid in both does not end it', 'B PB B', ['1–3 Dec']],
  ['nor does a shared drink in pounds', 'B p B', ['1–3 Dec']],
])('%s', (_, days, expected) => {
  const drinks = days
    .split(' ')
    .flatMap((word, day) =>
      [...word.replace('.', '')].map((kind) => aDrink(addDays('2026-12-01', day), KINDS[kind])),
    );
  expect(labels(tripsOf(drinks, '2026-12'))).toEqual(expected);
});

test.each(['2023-01', '2024-06', '2026-04'])('years abroad are one trip, seen from %s', (month) => {
  const drinks = Array.from({ length: 150 }, (_, index) =>
    aDrink(addDays('2023-01-01', 8 * index), BAHT),
  );
  expect(labels(tripsOf(drinks, month))).toEqual(['1 Jan 2023 – 7 Apr 2026']);
});
