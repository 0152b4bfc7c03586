import { aDrink, aRate } from '../../../test/journals';
import { aJournal } from '../../../test/rules';
import { ratePairs, rateRow } from './rateRows';

const BAHT = aRate('THB', 'GBP', 0.022, '2026-12-01');
const DOLLAR = aRate('USD', 'GBP', 0.8, '2027-01-01');

const drinks = [aDrink('2027-01-08', { currency: 'THB', price: 12000 })];
const listed = (displayCurrency, rates) =>
  ratePairs(aJournal({ drinks, rates, settings: { logCurrency: 'EUR', displayCurrency } }))
    .map((pair) => `${pair.currency}/${pair.displayCurrency}`)
    .join(' ');

test('the editor lists the currencies used, the log currency and USD, and then any with a rate', () => {
  expect(listed('GBP', [])).toBe('EUR/GBP THB/GBP USD/GBP');
  expect(listed('GBP', [BAHT, aRate('GBP', 'AUD', 2)])).toBe('EUR/GBP THB/GBP USD/GBP AUD/GBP');
});

test('after a change of display currency, every stored rate still has a row', () => {
  const rates = [BAHT, DOLLAR, aRate('THB', 'USD', 0.03)];
  expect(listed('USD', rates)).toBe('EUR/USD THB/USD THB/GBP GBP/USD');
});

test("a worked-out rate has its parts and the older one's date", () => {
  const journal = aJournal({ drinks, rates: [BAHT, DOLLAR] });
  expect(rateRow(journal, { currency: 'THB', displayCurrency: 'USD' })).toMatchObject({
    record: null,
    quote: { currency: 'THB', displayCurrency: 'USD', perDisplayUnit: 0.0275 },
    link: { path: [BAHT, DOLLAR], updatedAt: BAHT.updatedAt },
    sampleMinor: 12000,
  });
});
