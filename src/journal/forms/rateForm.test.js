import { aDrink, aRate } from '../../../test/journals';
import { aJournal, british, fillIn, submit } from '../../../test/rules';
import { rateRows } from '../money/rateRows';
import { spendOn } from '../money/spend';
import { rateForm } from './rateForm';

const BAHT = aRate('THB', 'GBP', 0.022, '2026-12-01');
const DOLLAR = aRate('USD', 'GBP', 0.8, '2027-01-01');
const SWAP = { isSwapped: true };

const drinks = [aDrink('2027-01-08', { currency: 'THB', price: 12000 })];
const rows = (displayCurrency, rates = [BAHT, DOLLAR]) =>
  rateRows(aJournal({ drinks, rates, settings: { logCurrency: 'EUR', displayCurrency } }));
const bahtRow = (...args) => rows(...args).find((row) => row.currency === 'THB');
const bahtForm = (...args) => rateForm(bahtRow(...args), { format: british });

test('the editor lists the currencies used, the log currency, USD and any with a rate', () => {
  const listed = (...args) => rows(...args).map((row) => row.currency);
  expect(listed('GBP', [])).toEqual(['EUR', 'THB', 'USD']);
  expect(listed('USD', [aRate('JPY', 'GBP', 0.005)])).toEqual(['EUR', 'GBP', 'JPY', 'THB']);
});

test("a worked-out rate has its parts and the older one's date, and keeps them if unedited", () => {
  expect(bahtRow('USD')).toMatchObject({
    isWorkedOut: true,
    records: [BAHT, DOLLAR],
    link: { updatedAt: BAHT.updatedAt },
  });
  expect(bahtForm('USD').defaultValues.rate).toBe('0.0275');
  expect(submit(bahtForm('USD')).result).toEqual([BAHT, DOLLAR]);
});

test('a rate that leads nowhere can still be removed', () => {
  expect(bahtRow('JPY')).toMatchObject({ link: null, records: [BAHT] });
});

test('an edit makes a record against the display currency', () => {
  expect(submit(bahtForm('USD'), { rate: '0,03' }).result).toEqual([
    { currency: 'THB', displayCurrency: 'USD', perDisplayUnit: 0.03 },
  ]);
});

test.each([
  ['before', [{ rate: '44' }, SWAP]],
  ['after', [SWAP, { rate: '44' }]],
])('44 typed %s a swap is stored and reopened as 1 GBP = 44 THB, and ฿120 is £2.73', (_, steps) => {
  const { result } = submit(bahtForm('GBP'), ...steps);
  const rates = [aRate('GBP', 'THB', 44)];
  expect(rates).toMatchObject(result);
  expect(spendOn(drinks, aJournal({ rates })).minor).toBe(273);
  expect(bahtForm('GBP', rates).defaultValues).toEqual({ ...SWAP, rate: '44' });
});

test('swapping an unedited rate turns it over, and saves it unchanged', () => {
  expect(fillIn(bahtForm('GBP'), SWAP).rate).toBe('45.4545');
  expect(submit(bahtForm('GBP'), SWAP).result).toEqual([BAHT]);
});

test.each([
  ['', /Enter a number/],
  ['0', /above 0/],
  ['-2', /negative/],
  ['1,200', /1\.2 or 1200/],
  ['0.1234567890123456', /15 significant digits/],
  ['2000000000000', /trillion/],
])('the rate "%s" is refused', (rate, cause) => {
  expect(submit(bahtForm('GBP', []), { rate }).errors.rate).toMatch(cause);
});
