import {
  eachDay,
  eachWeek,
  last365Days,
  monthGrid,
  monthRange,
  weekdayNames,
  weekRange,
} from './calendar';
import { dayLabel, rangeLabel } from './dateLabels';

test.each([
  ['2027-01-08', 'mon', '2027-01-04', '2027-01-10'],
  ['2027-01-10', 'mon', '2027-01-04', '2027-01-10'],
  ['2027-01-10', 'sun', '2027-01-10', '2027-01-16'],
  ['2027-01-01', 'mon', '2026-12-28', '2027-01-03'],
])('the week of %s from %s runs %s to %s', (day, weekStart, from, to) => {
  expect(weekRange(day, weekStart)).toEqual({ from, to });
});

test('a month is the calendar month, leap day included', () => {
  expect(monthRange('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('the last 365 days are today and the 364 before it', () => {
  expect(last365Days('2027-01-08')).toEqual({ from: '2026-01-09', to: '2027-01-08' });
  expect(eachDay(last365Days('2028-06-01'))).toHaveLength(365);
});

test('the weeks of a year cover each of its days once', () => {
  const range = last365Days('2027-01-08');
  const weeks = eachWeek(range, 'mon');
  expect(weeks[0]).toEqual({ from: '2026-01-09', to: '2026-01-11' });
  expect(weeks.flatMap(eachDay)).toEqual(eachDay(range));
});

test('October 2026, when the clocks go back, has 31 cells and the 25th once', () => {
  const cells = monthGrid('2026-10', 'mon').flat().filter(Boolean);
  expect(cells).toHaveLength(31);
  expect(cells.filter((day) => day === '2026-10-25')).toHaveLength(1);
});

test('a month is laid out from the first day of the week', () => {
  expect(monthGrid('2027-01', 'mon')[0].indexOf('2027-01-01')).toBe(4);
  expect(monthGrid('2027-01', 'sun')[0].indexOf('2027-01-01')).toBe(5);
  expect(weekdayNames('mon')[6]).toBe('Sunday');
  expect(weekdayNames('sun')[0]).toBe('Sunday');
});

test('labels name the year only where it is not obvious', () => {
  expect(dayLabel('2027-01-08', '2027-01-08')).toBe('Friday 8 January');
  expect(dayLabel('2026-12-31', '2027-01-08')).toBe('Thursday 31 December 2026');
  const label = (from, to) => rangeLabel({ from, to }, '2027-01-08');
  expect(label('2027-01-04', '2027-01-10')).toBe('4–10 Jan');
  expect(label('2026-12-28', '2027-01-03')).toBe('28 Dec – 3 Jan');
  expect(label('2026-09-28', '2026-10-04')).toBe('28 Sep – 4 Oct 2026');
  expect(label('2026-03-01', '2026-04-20')).toBe('1 Mar – 20 Apr 2026');
  expect(label('2027-01-01', '2027-03-01')).toBe('1 Jan – 1 Mar');
  expect(label('2026-01-09', '2027-01-08')).toBe('9 Jan 2026 – 8 Jan 2027');
});
