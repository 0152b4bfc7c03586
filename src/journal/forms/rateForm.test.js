import { aDrink, aRate } from '../../../test/journals';
import { aJournal, british, fillIn, submit } from '../../../test/rules';
import { createFormat } from '../format';
import { rateRow } from '../money/rateRows';
import { spendOn } from '../money/spend';
import { rateForm } from './rateForm';

const BAHT = aRate('THB', 'GBP', 0.022, '2026-12-01');
const DOLLAR = aRate('USD', 'GBP', 0.8, '2027-01-01');

const bahtForm = (rates, { displayCurrency = 'GBP', format = british } = {}) =>
  rateForm(rateRow(aJournal({ rates }), { currency: 'THB', displayCurrency }), { format });

test('a rate opens with both readings, and unedited it keeps its record', () => {
  expect(bahtForm([BAHT]).defaultValues).toMatchObject({ rate: '0.022', inverse: '45.4545' });
  expect(submit(bahtForm([BAHT])).result).toEqual([BAHT]);
});

test('1 GBP = 44 THB is stored and reopened that way round, and ฿120 is £2.73', () => {
  const { result } = submit(bahtForm([BAHT]), { inverse: '44' });
  const rates = [aRate('GBP', 'THB', 44)];
  expect(rates).toMatchObject(result);
  const drinks = [aDrink('2027-01-08', { currency: 'THB', price: 12000 })];
  expect(spendOn(drinks, aJournal({ rates })).minor).toBe(273);
  expect(bahtForm(rates).defaultValues).toMatchObject({ rate: '0.0227273', inverse: '44' });
  expect(submit(bahtForm(rates)).result).toEqual(rates);
});

test.each([
  [[{ inverse: '44' }, { rate: '0.03' }], 'THB', 0.03],
  [[{ rate: '44' }, { inverse: '44' }], 'GBP', 44],
  [[{ rate: 'abc' }, { inverse: '0.022' }], 'GBP', 0.022],
])('after %j, the reading typed last is stored', (steps, currency, perDisplayUnit) => {
  expect(submit(bahtForm([BAHT]), ...steps).result).toMatchObject([{ currency, perDisplayUnit }]);
});

test("the other reading has the phone's decimal mark, and is empty while this one does not read", () => {
  const format = createFormat({ languageTag: 'de-DE', decimalMark: ',' });
  const form = bahtForm([BAHT], { format });
  expect(fillIn(form, { inverse: '12,5' }).rate).toBe('0,08');
  expect(fillIn(form, { rate: '0,0' }).inverse).toBe('');
});

test('a worked-out rate keeps its parts if unedited, and becomes a record of its own if not', () => {
  const form = bahtForm([BAHT, DOLLAR], { displayCurrency: 'USD' });
  expect(form.defaultValues.rate).toBe('0.0275');
  expect(submit(form).result).toEqual([BAHT, DOLLAR]);
  expect(submit(form, { rate: '0,03' }).result).toEqual([
    { currency: 'THB', displayCurrency: 'USD', perDisplayUnit: 0.03 },
  ]);
});

test.each([
  ['', /Enter a number/],
  ['0', /above 0/],
  ['-2', /negative/],
  ['1,200', /1\.2 or 1200/],
  ['0.1234567890123456', /15 significant digits/],
  ['2000000000000', /trillion/],
])('"%s" is refused, beside the field where it was typed', (text, cause) => {
  for (const name of ['rate', 'inverse']) {
    const { errors } = submit(bahtForm([]), { [name]: text });
    expect(errors).toEqual({ [name]: expect.stringMatching(cause) });
  }
});
