import { aDrink } from '../../../test/journals';
import { aJournal } from '../../../test/rules';
import { neighbouringMonths, periodAround } from './periods';

const TODAY = '2027-01-08';

const around = (period, dayKey) =>
  periodAround(aJournal({ drinks: [aDrink('2026-05-29')] }), period, dayKey, TODAY);

test.each([
  ['back to July', '2026-08-17', 'previous', '2026-07-13'],
  ['on to July', '2026-06-16', 'next', '2026-07-13'],
  ["back to the first drink's month", '2026-06-16', 'previous', '2026-05-25'],
  ['on to this month', '2026-12-17', 'next', '2027-01-04'],
])('after a step %s, Week is a week of that month', (_, dayKey, arrow, monday) => {
  expect(around('week', around('month', dayKey)[arrow]).range.from).toBe(monday);
});

test('from a week in two months, Month is the one with most of its days', () => {
  expect(around('month', around('week', TODAY).previous).range.from).toBe('2026-12-01');
});

test('a period that the journal no longer reaches gives way to its first', () => {
  expect(around('month', '2020-01-15')).toMatchObject({
    range: { from: '2026-05-01' },
    previous: null,
  });
});

test('a later month can be reached only if it holds drinks', () => {
  const today = '2027-01-31';
  const { days } = aJournal({ drinks: [aDrink('2027-02-01'), aDrink('2031-05-05')] });
  expect(neighbouringMonths(aJournal().days, '2027-01', today).next).toBeNull();
  expect(neighbouringMonths(days, '2026-11', today)).toEqual({
    previous: '2026-10',
    next: '2026-12',
  });
  expect(neighbouringMonths(days, '2027-02', today)).toEqual({
    previous: '2027-01',
    next: '2031-05',
  });
  expect(neighbouringMonths(days, '2031-05', today)).toEqual({ previous: '2027-02', next: null });
});
