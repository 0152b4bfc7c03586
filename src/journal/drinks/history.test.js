import { aDrink, SHARED } from '../../../test/journals';
import { aJournal } from '../../../test/rules';
import { commonestPrice, currenciesUsed, hasPaidDrink } from './history';

const baht = (dayKey, price, changes) => aDrink(dayKey, { currency: 'THB', price, ...changes });

test('of prices paid equally often, the latest by time wins, whenever it was entered', () => {
  const late = baht('2026-12-20', 14000, { loggedAt: '2026-12-20T23:00:00.000+00:00' });
  const drinks = [
    late,
    baht('2026-12-20', 13000),
    baht('2026-12-02', 9000),
    baht('2025-03-01', 8000),
  ];
  const { days } = aJournal({
    drinks: [...drinks, baht('2027-01-02', 0, SHARED), aDrink('2027-01-03')],
  });
  expect(commonestPrice(days, 'THB')).toBe(14000);
  expect(commonestPrice(days, 'EUR')).toBeNull();
});

test('free drinks use a currency without paying in it', () => {
  const { days } = aJournal({
    drinks: [baht('2027-01-02', 0, SHARED), aDrink('2027-01-02', { price: 0 })],
  });
  expect(currenciesUsed(days)).toEqual(['GBP', 'THB']);
  expect(hasPaidDrink(days)).toBe(false);
  expect(hasPaidDrink(aJournal({ drinks: [aDrink('2016-01-01')] }).days)).toBe(true);
});

test('only the last twenty prices count', () => {
  const paid = (count, dayKey, price) => Array.from({ length: count }, () => baht(dayKey, price));
  const commonestAfter = (count) =>
    commonestPrice(
      aJournal({ drinks: [...paid(50, '2026-01-01', 90), ...paid(count, '2026-02-01', 120)] }).days,
      'THB',
    );
  expect([commonestAfter(9), commonestAfter(10)]).toEqual([90, 120]);
});
