import { aDrink, FREE } from '../../../test/journals';
import { aJournal } from '../../../test/rules';
import { currenciesUsed, hasPaidDrink, lastPricePaid } from './history';

const baht = (dayKey, price, changes) => aDrink(dayKey, { currency: 'THB', price, ...changes });

test('the last price paid is the latest by time, whenever it was entered', () => {
  const late = baht('2026-12-20', 14000, { loggedAt: '2026-12-20T23:00:00.000+00:00' });
  const drinks = [
    late,
    baht('2026-12-20', 13000),
    baht('2026-12-02', 9000),
    baht('2025-03-01', 8000),
  ];
  const { days } = aJournal({
    drinks: [...drinks, baht('2027-01-02', 0, FREE), aDrink('2027-01-03')],
  });
  expect(lastPricePaid(days, 'THB')).toBe(14000);
  expect(lastPricePaid(days, 'EUR')).toBeNull();
});

test('free drinks use a currency without paying in it', () => {
  const { days } = aJournal({
    drinks: [baht('2027-01-02', 0, FREE), aDrink('2027-01-02', { price: 0 })],
  });
  expect(currenciesUsed(days)).toEqual(['GBP', 'THB']);
  expect(hasPaidDrink(days)).toBe(false);
  expect(hasPaidDrink(aJournal({ drinks: [aDrink('2016-01-01')] }).days)).toBe(true);
});

test('on a day in two zones, the last price is the latest in time and not on the clock', () => {
  const bangkok = baht('2026-12-20', 12000, { loggedAt: '2026-12-20T22:00:00.000+07:00' });
  const dubai = baht('2026-12-20', 30000, { loggedAt: '2026-12-20T21:00:00.000+04:00' });
  expect(lastPricePaid(aJournal({ drinks: [dubai, bangkok] }).days, 'THB')).toBe(30000);
});
