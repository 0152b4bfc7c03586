import { aDrink } from '../../../test/journals';
import { aJournal } from '../../../test/rules';
import { yearFigures } from './year';

test('a part year totals its own days, and averages the whole weeks that began in it', () => {
  const days = ['2026-12-07', '2026-12-12', '2026-12-12', '2027-01-02'];
  const journal = aJournal({ drinks: days.map((day) => aDrink(day)) });
  const year = yearFigures(journal, 2026, '2027-01-08');
  expect(year).toMatchObject({
    total: { count: 3, spend: { minor: 1650 } },
    average: { weekCount: 4, count: 1, spend: { minor: 550 } },
    previous: null,
    next: 2027,
  });
  expect(year.months[11].counts.slice(0, 2)).toEqual([
    [null, 0, 0, 0, 0, 0, 0],
    [1, 0, 0, 0, 0, 2, 0],
  ]);
  expect(yearFigures(journal, 2027, '2027-01-08')).toMatchObject({ average: null, next: null });
});
