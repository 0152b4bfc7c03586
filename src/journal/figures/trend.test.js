import { aDrink, SHARED } from '../../../test/journals';
import { aJournal, british } from '../../../test/rules';
import { periodAround } from './periods';
import { axisFor, axisLabels, trendOf } from './trend';

const times = (count, dayKey, changes) =>
  Array.from({ length: count }, () => aDrink(dayKey, changes));

function chart(drinks, period, today = '2027-01-06', dayKey = today) {
  const journal = aJournal({ drinks });
  return trendOf(journal, period, periodAround(journal, period, dayKey, today).range, today);
}

const trend = (...args) => chart(...args).points;
const summary = (points) => points.map(({ spend, fill }) => [spend.minor, fill]);

test('a week plots its days so far, each glass against the busiest', () => {
  const points = trend([...times(4, '2027-01-04'), ...times(1, '2027-01-06', SHARED)], 'week');
  expect(summary(points)).toEqual([
    [2200, 1],
    [0, 0],
    [0, 0.25],
  ]);
});

test.each([
  ['week', 7, 'Mon Tue Wed Thu Fri Sat Sun'],
  ['month', 31, '1 8 15 22 29'],
  ['year', 53, 'Feb May Aug Nov'],
])('the %s has room for all its %d slots, and the labels %s', (period, count, labels) => {
  const { slotCount, ticks } = chart([], period);
  expect([slotCount, ticks.map((tick) => tick.label).join(' ')]).toEqual([count, labels]);
});

test('an earlier month plots all its days', () => {
  expect(trend(times(1, '2024-02-01'), 'month', '2027-01-06', '2024-02-10')).toHaveLength(29);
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
  [0, 'GBP', '£0'],
  [1, 'GBP', '£0.00 £0.01'],
  [550, 'GBP', '£0 £2 £4 £6'],
  [2200, 'GBP', '£0 £10 £20 £30'],
  [620, 'GBP', '£0 £2 £4 £6 £8'],
  [150_000, 'VND', '0 50k 100k 150k'],
  [133_000_000, 'IDR', '0 0.5M 1M 1.5M'],
])('the axis for %d in %s reads %s', (highest, currency, labels) => {
  expect(axisLabels(axisFor(highest), currency, british).join(' ')).toBe(labels);
});

test('the highest point is on the axis, and in its top third', () => {
  const isPlaced = (minor, top = axisFor(minor).at(-1)) => minor <= top && 3 * minor > 2 * top;
  const amounts = Array.from({ length: 25_000 }, (_, index) => index + 1);
  expect(amounts.find((minor) => !isPlaced(minor))).toBeUndefined();
});
