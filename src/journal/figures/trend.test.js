import { aDrink, FREE } from '../../../test/journals';
import { aJournal } from '../../../test/rules';
import { axisFor, periodRange, ticksAhead, trendOf } from './trend';

const times = (count, dayKey, changes) =>
  Array.from({ length: count }, () => aDrink(dayKey, changes));
const trend = (drinks, period, today = '2027-01-06') =>
  trendOf(aJournal({ drinks }), period, today);
const summary = (points) => points.map(({ spend, fill }) => [spend.minor, fill]);

test('a week plots its days so far, each glass against the busiest', () => {
  const points = trend([...times(4, '2027-01-04'), ...times(1, '2027-01-06', FREE)], 'week');
  expect(points.map((point) => point.tick)).toEqual(['Mon', 'Tue', 'Wed']);
  expect(summary(points)).toEqual([
    [2200, 1],
    [0, 0],
    [0, 0.25],
  ]);
});

test('only a week labels its days to come', () => {
  const ahead = (period) =>
    ticksAhead(period, periodRange(period, '2027-01-06', 'mon'), trend([], period));
  expect(ahead('week')).toEqual(['Thu', 'Fri', 'Sat', 'Sun']);
  expect(ahead('month')).toEqual([]);
});

test('the first of a month is one point, and a drink dated tomorrow adds its own', () => {
  expect(summary(trend([], 'month', '2027-01-01'))).toEqual([[0, 0]]);
  expect(trend(times(1, '2027-01-02'), 'month', '2027-01-01')).toHaveLength(2);
});

test("the year plots weeks, each glass filled to the week's busiest day", () => {
  const drinks = [...times(4, '2026-12-31'), ...times(2, '2027-01-04'), ...times(1, '2027-01-05')];
  const points = trend([...drinks, ...times(9, '2026-01-06')], 'year');
  expect(points).toHaveLength(53);
  expect(summary(points.slice(-2))).toEqual([
    [2200, 1],
    [1650, 0.5],
  ]);
  expect(points[0].count).toBe(0);
});

test('a day paid only in a currency with no rate has a glass and no height', () => {
  expect(summary(trend(times(1, '2027-01-04', { currency: 'THB' }), 'week'))[0]).toEqual([null, 1]);
});

test.each([
  [0, [0]],
  [1, [0, 1]],
  [550, [0, 200, 400, 600]],
  [2200, [0, 1000, 2000, 3000]],
  [3001, [0, 2000, 4000]],
])('the axis for %d is round and covers it', (highest, ticks) => {
  expect(axisFor(highest)).toEqual(ticks);
});
