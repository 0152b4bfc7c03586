import { aDrink, SHARED } from '../../../test/journals';
import { aJournal } from '../../../test/rules';
import { weeksOfMonth } from './weeks';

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
