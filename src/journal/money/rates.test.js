import { aDrink, aRate } from '../../../test/journals';
import { aJournal, submit } from '../../../test/rules';
import { rateForm } from '../forms/rateForm';
import { rateRows } from './rateRows';
import { findLink, isStale, withRate } from './rates';

const BAHT = aRate('THB', 'GBP', 0.022, '2026-12-01');
const DOLLAR = aRate('USD', 'GBP', 0.8, '2027-01-01');

test("saving a rate replaces the pair's record in either direction", () => {
  const inverse = aRate('GBP', 'THB', 45);
  expect(withRate([BAHT, DOLLAR], inverse)).toEqual([DOLLAR, inverse]);
});

test('a direct rate beats a fresher path', () => {
  const direct = aRate('THB', 'USD', 0.03, '2020-01-01');
  expect(findLink([BAHT, DOLLAR, direct], 'THB', 'USD').parts).toEqual([direct]);
});

test('of several paths, the one whose older rate is newest wins, then the first by code', () => {
  const viaEuro = (day) => [
    aRate('THB', 'EUR', 0.026, day),
    aRate('EUR', 'USD', 1.1, '2027-01-05'),
  ];
  const via = (day) => findLink([BAHT, DOLLAR, ...viaEuro(day)], 'THB', 'USD').parts[0];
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

describe('the editor', () => {
  const drinks = [aDrink('2027-01-08', { currency: 'THB', price: 12000 })];
  const rows = (displayCurrency, rates = [BAHT, DOLLAR]) =>
    rateRows(aJournal({ drinks, rates, settings: { logCurrency: 'EUR', displayCurrency } }));
  const bahtRow = (...args) => rows(...args).find((row) => row.currency === 'THB');

  test('lists the currencies used, the log currency and USD', () => {
    expect(rows('GBP').map((row) => row.currency)).toEqual(['EUR', 'THB', 'USD']);
    expect(rows('USD').map((row) => row.currency)).toEqual(['EUR', 'THB']);
  });

  test("a worked-out rate has its parts and the older one's date", () => {
    const { link, rate, isWorkedOut } = bahtRow('USD');
    expect([isWorkedOut, String(rate)]).toEqual([true, '0.0275']);
    expect(link).toMatchObject({ parts: [BAHT, DOLLAR], updatedAt: BAHT.updatedAt });
  });

  test('saving unedited keeps the records behind a rounded rate', () => {
    const inverse = aRate('GBP', 'THB', 45);
    const form = rateForm(bahtRow('GBP', [inverse]), '.');
    expect(form.initial.rate).toBe('0.0222222');
    expect(submit(form).result).toEqual([inverse]);
  });

  test('an edit makes a record against the display currency', () => {
    expect(submit(rateForm(bahtRow('USD'), '.'), { rate: '0,03' }).result).toEqual([
      { currency: 'THB', displayCurrency: 'USD', perDisplayUnit: 0.03 },
    ]);
  });

  test.each([
    ['', /Enter a number/],
    ['0', /above 0/],
    ['-2', /negative/],
    ['1,200', /1\.2 or 1200/],
    ['0.1234567890123456', /15 significant digits/],
  ])('refuses the rate "%s"', (rate, cause) => {
    expect(submit(rateForm(bahtRow('GBP', []), '.'), { rate }).errors.rate).toMatch(cause);
  });
});
