import { aDrink, SHARED } from '../../../test/journals';
import { aJournal, weekFigures } from '../../../test/rules';

import { rangeFigures } from './rangeFigures';

const THURSDAY = '2027-01-07';
const figures = (drinks, today = THURSDAY, settings) =>
  weekFigures(aJournal({ drinks, settings }), today);

test('a finished week is quiet on each day with no drink, and one still to come on none', () => {
  const journal = aJournal({
    drinks: ['2026-12-28', '2027-01-03', '2027-01-03'].map((day) => aDrink(day)),
  });
  const quietDays = (from, to) => rangeFigures(journal, { from, to }, THURSDAY).quietDays;
  expect(quietDays('2026-12-28', '2027-01-03')).toBe(5);
  expect(quietDays('2027-01-11', '2027-01-17')).toBe(0);
});

test('a fresh install on a Thursday has three quiet days', () => {
  expect(figures([])).toMatchObject({ count: 0, quietDays: 3, spend: { minor: 0 } });
});

test('a free drink on Tuesday counts, costs nothing and ends a quiet day', () => {
  expect(figures([aDrink('2027-01-05', SHARED)])).toMatchObject({
    count: 1,
    quietDays: 2,
    spend: { minor: 0 },
  });
});

test('the first day of a week has no quiet days', () => {
  expect(figures([], '2027-01-04').quietDays).toBe(0);
  expect(figures([], '2027-01-10', { weekStart: 'sun' }).quietDays).toBe(0);
});

test("today's drinks leave the quiet days alone", () => {
  expect(figures([aDrink(THURSDAY)]).quietDays).toBe(3);
});

test('a drink dated tomorrow counts in its own week', () => {
  expect(figures([aDrink('2027-01-08')])).toMatchObject({ count: 1, quietDays: 3 });
  expect(figures([aDrink('2027-01-11')], '2027-01-10').count).toBe(0);
});

test('figures go by the day key, not the instant', () => {
  const bangkokMonday = aDrink('2027-01-04', { loggedAt: '2027-01-03T17:30:00Z' });
  expect(figures([bangkokMonday, aDrink('2027-01-03')]).count).toBe(1);
});

test('a shared drink is never spend, whatever price it carries', () => {
  expect(figures([aDrink(THURSDAY), aDrink(THURSDAY, { shared: true })]).spend.minor).toBe(550);
});
