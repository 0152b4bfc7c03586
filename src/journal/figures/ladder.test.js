import { aRate } from '../../../test/journals';
import { british } from '../../../test/rules';
import { ladderFor } from './ladder';

const inPounds = (minor) => ladderFor({ minor, currency: 'GBP' }, [aRate('USD', 'GBP', 0.8)]);

test('a dollar display needs no rate, and lists the sixteen prices in order', () => {
  const { items } = ladderFor({ minor: 0, currency: 'USD' }, []);
  expect(items.map((item) => item.minor / 100)).toEqual([
    3, 15, 25, 120, 250, 300, 400, 500, 600, 1500, 1500, 5000, 20000, 30000, 45000, 1000000,
  ]);
  expect(items.slice(9, 11).map((item) => item.id)).toEqual(['espresso', 'tokyo']);
});

test.each([
  [239, undefined],
  [240, 'bus'],
  [36000, 'subscriptions'],
  [120000, 'tokyo'],
  [80000000, 'space'],
])('%d pence sits after %s', (minor, id) => {
  const { items, reached } = inPounds(minor);
  expect(items[reached - 1]?.id).toBe(id);
});

test('prices are compared after rounding to minor units', () => {
  expect(ladderFor({ minor: 240, currency: 'GBP' }, [aRate('USD', 'GBP', 0.8001)]).reached).toBe(1);
});

test('there is no ladder without a dollar rate, and no place without a converted spend', () => {
  expect(ladderFor({ minor: 550, currency: 'GBP' }, [])).toBeNull();
  expect(inPounds(null).reached).toBeNull();
});

test.each([
  [239, 'Below a bus ticket'],
  [120000, 'Between a return flight to Tokyo and a scooter'],
  [90000000, 'Beyond a rideshare launch to space'],
])('%d pence is "%s"', (minor, words) => {
  expect(inPounds(minor).place).toBe(words);
});

test('a price of 100 or more shows no decimals', () => {
  const { items } = ladderFor({ minor: 0, currency: 'GBP' }, [aRate('USD', 'GBP', 4)]);
  const prices = items
    .slice(1, 3)
    .map(({ minor, decimals }) => british.money(minor, 'GBP', decimals));
  expect(prices).toEqual(['£60.00', '£100']);
});
