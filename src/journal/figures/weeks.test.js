import { aDrink, SHARED } from '../../../test/journals';
import { aJournal, british } from '../../../test/rules';
import { averageWeek, weeksOfMonth } from './weeks';

const journalOn = (...days) => aJournal({ drinks: days.map((day) => aDrink(day)) });
const starts = (...args) => weeksOfMonth(...args).map((week) => week.from);

test('a month lists the whole weeks that touch it, newest first', () => {
  const journal = aJournal({
    drinks: [aDrink('2026-11-30'), aDrink('2026-12-01', SHARED), aDrink('2027-01-03')],
  });
  const weeks = weeksOfMonth(journal, '2026-12', '2027-01-08');
  expect(
    weeks.map(({ from, count, quietDays, spend }) => [from, count, quietDays, spend.minor]),
  ).toEqual([
    ['2026-12-28', 1, 6, 550],
    ['2026-12-21', 0, 7, 0],
    ['2026-12-14', 0, 7, 0],
    ['2026-12-07', 0, 7, 0],
    ['2026-11-30', 2, 5, 550],
  ]);
});

test('the current month includes last week, even on a Monday the 1st', () => {
  expect(starts(journalOn('2026-01-01'), '2027-02', '2027-02-01')).toEqual([
    '2027-02-01',
    '2027-01-25',
  ]);
});

test('a week before the first drink is left out, and one to come unless it has drinks', () => {
  expect(starts(journalOn('2027-01-04'), '2027-01', '2027-01-10')).toEqual(['2027-01-04']);
  expect(starts(journalOn('2027-01-10', '2027-01-11'), '2027-01', '2027-01-10')).toEqual([
    '2027-01-11',
    '2027-01-04',
  ]);
});

test('the last month of the calendar has an end', () => {
  expect(starts(journalOn('9999-12-20', '9999-12-31'), '9999-12', '2027-01-10')).toContain(
    '9999-12-20',
  );
});

test('7 usual pints in 3 weeks average 2.3 drinks, 6.6 units and £12.83', () => {
  const journal = journalOn(...Array(6).fill('2026-12-14'), '2027-01-03', '2027-01-04');
  const { weekCount, count, total, spend } = averageWeek(journal, '2027-01-08');
  expect([
    weekCount,
    count,
    british.alcohol(total, journal.settings, weekCount),
    british.spend(spend),
  ]).toEqual([3, 2.3, '6.6 units', '£12.83']);
});

test.each([
  ['2026-12-22', undefined],
  ['2026-12-21', 2],
  ['2026-12-15', 2],
  ['2020-01-01', 12],
])('a first drink on %s makes an average of %s weeks', (day, weekCount) => {
  expect(averageWeek(journalOn(day), '2027-01-08')?.weekCount).toBe(weekCount);
});
