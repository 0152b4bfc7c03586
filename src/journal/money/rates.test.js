import { aRate } from '../../../test/journals';
import { findLink, isStale, mergeRates } from './rates';

const BAHT = aRate('THB', 'GBP', 0.022, '2026-12-01');
const DOLLAR = aRate('USD', 'GBP', 0.8, '2027-01-01');

test("saving a rate replaces the pair's record in either direction", () => {
  const inverse = aRate('GBP', 'THB', 45);
  expect(mergeRates([BAHT, DOLLAR], [inverse])).toEqual([inverse, DOLLAR]);
});

test('a direct rate beats a fresher path', () => {
  const direct = aRate('THB', 'USD', 0.03, '2020-01-01');
  expect(findLink([BAHT, DOLLAR, direct], 'THB', 'USD').path).toEqual([direct]);
});

test('of several paths, the one whose older rate is newest wins, then the first by code', () => {
  const viaEuro = (day) => [
    aRate('THB', 'EUR', 0.026, day),
    aRate('EUR', 'USD', 1.1, '2027-01-05'),
  ];
  const via = (day) => findLink([BAHT, DOLLAR, ...viaEuro(day)], 'THB', 'USD').path[0];
  expect(via('2026-11-30').displayCurrency).toBe('GBP');
  expect(via('2026-12-01').displayCurrency).toBe('EUR');
  expect(via('2026-12-02').displayCurrency).toBe('EUR');
});

test('three steps are too many', () => {
  expect(findLink([BAHT, DOLLAR, aRate('JPY', 'USD', 0.0066)], 'THB', 'JPY')).toBeNull();
});

test('a rate from 8 October is fresh on 6 January and stale on the 7th', () => {
  const rate = aRate('THB', 'GBP', 0.022, '2026-10-08');
  expect(isStale(rate, '2027-01-06')).toBe(false);
  expect(isStale(rate, '2027-01-07')).toBe(true);
});
