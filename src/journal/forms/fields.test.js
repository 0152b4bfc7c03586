import * as fc from 'fast-check';
import { object } from 'yup';
import { british, submit } from '../../../test/rules';
import { createFormat } from '../format';
import { INTENTION } from '../limits';
import { abvField, countField, priceField, priceText, rateField, sizeField } from './fields';
import { parseTime } from './parseTime';

function read(field, text) {
  const form = { schema: object({ field }), toResult: (values) => values.field };
  const { result, errors } = submit(form, { field: text, shownMl: 570 });
  return errors ? { error: errors.field } : { value: result };
}

const price = (text, currency, decimalMark = '.') =>
  read(priceField(currency, { ...british, decimalMark }), text);

test.each([
  ['5.5', 'GBP', 550],
  ['5,50', 'GBP', 550],
  [' 5.50 ', 'GBP', 550],
  ['4.35', 'GBP', 435],
  ['8.20', 'GBP', 820],
  ['.5', 'GBP', 50],
  ['5.', 'GBP', 500],
  ['0', 'GBP', 0],
  ['1,200.50', 'GBP', 120050],
  ['1.200,50', 'GBP', 120050],
  ['1 200,50', 'GBP', 120050],
  ['1\u202F200,50', 'GBP', 120050],
  ['1’200.50', 'CHF', 120050],
  ['1,20,000', 'INR', 12000000],
  ['1,200', 'THB', 120000],
  ['1,200', 'JPY', 1200],
  ['1,000,000', 'VND', 1000000],
  ['๑๒๐', 'THB', 12000],
  ['٢٥٫٥٠', 'AED', 2550],
  ['\u200F١٬٢٠٠', 'AED', 120000],
  ['۲۵', 'AED', 2500],
  ['５．５０', 'GBP', 550],
  ['1.250', 'KWD', 1250],
  ['0,750', 'KWD', 750],
  ['£6.40', 'GBP', 640],
  ['6.40 GBP', 'GBP', 640],
  ['gbp 6.40', 'GBP', 640],
  ['$7', 'USD', 700],
  ['US$7', 'USD', 700],
  ['฿120', 'THB', 12000],
  ['Rp 50,000', 'IDR', 5000000],
  ['৪৫০', 'BDT', 45000],
])('"%s" in %s is %d minor units', (text, currency, value) => {
  expect(price(text, currency)).toEqual({ value });
});

test("the phone's decimal mark settles a lone mark before three digits", () => {
  expect(price('50.000', 'VND', ',')).toEqual({ value: 50000 });
  expect(price('1,250', 'KWD', ',')).toEqual({ value: 1250 });
});

test.each([
  ['1,200', 'KWD', /1\.2 or 1200\?/],
  ['5.555', 'GBP', /Too many decimal places/],
  ['5.500', 'GBP', /Too many decimal places/],
  ['600.5', 'JPY', /Too many decimal places/],
  ['50.000', 'VND', /Too many decimal places/],
  ['', 'GBP', /Enter a price/],
  ['-1', 'GBP', /negative/],
  ['€6.40', 'GBP', /another currency/],
  ['6.40 EUR', 'GBP', /another currency/],
  ['A$7', 'USD', /another currency/],
  ['1e3', 'GBP', /only digits/],
  ['0x10', 'GBP', /only digits/],
  ['.', 'GBP', /only digits/],
  ['1,2,3', 'GBP', /threes/],
  ['5 50', 'GBP', /threes/],
  ['5.50,', 'GBP', /threes/],
  ['1.200,000,000', 'GBP', /threes/],
  ['1000000.01', 'GBP', /at most 1,000,000/],
  ['9'.repeat(100000), 'GBP', /at most 40 characters/],
])('refusal %# names its cause', (text, currency, cause) => {
  expect(price(text, currency)).toEqual({ error: expect.stringMatching(cause) });
});

test('any price reads back from the text that a field opens with', () => {
  const property = fc.property(
    fc.integer({ min: 0, max: 1_000_000 }),
    fc.constantFrom('JPY', 'GBP', 'KWD'),
    fc.constantFrom('.', ',', '٫'),
    (value, currency, mark) => {
      expect(price(priceText(value, currency, { decimalMark: mark }), currency, mark)).toEqual({
        value,
      });
    },
  );
  fc.assert(property, { seed: 26, numRuns: 300 });
});

test.each([
  ['bn-BD', '.', 'BDT'],
  ['mr-IN', '.', 'INR'],
  ['my-MM', '.', 'MMK'],
  ['ar-EG', '٫', 'EGP'],
  ['da-DK', ',', 'DKK'],
  ['fr-FR', ',', 'USD'],
  ['ja-JP', '.', 'JPY'],
])('a phone in %s reads the prices that it prints', (languageTag, decimalMark, currency) => {
  const format = createFormat({ languageTag, decimalMark });
  expect(read(priceField(currency, format), format.money(987650, currency))).toEqual({
    value: 987650,
  });
});

test('a rate takes a comma as its decimal mark', () => {
  expect(read(rateField(null, british), '0,022')).toEqual({ value: 0.022 });
});

test('sizes, strengths and intentions keep to their ranges', () => {
  const size = (text, unit) => read(sizeField(568, unit, british), text).value;
  const each = (field, texts) => texts.map((text) => read(field, text).value);
  const [abv, intention] = [abvField(5, british), countField(INTENTION, british)];
  expect([size('330 ml', 'ml'), size('12 oz', 'ml'), ...each(abv, ['4.5%'])]).toEqual([
    330,
    undefined,
    4.5,
  ]);
  expect([size('169', 'oz'), size('169.1', 'oz')]).toEqual([4997.9215, undefined]);
  expect([size('1', 'ml'), size('5,000', 'ml')]).toEqual([1, 5000]);
  expect([size('0.9', 'ml'), size('5001', 'ml')]).toEqual([undefined, undefined]);
  expect(each(abv, ['0', '4,5', '20', '20.1'])).toEqual([0, 4.5, 20, undefined]);
  expect(each(intention, ['1', '99'])).toEqual([1, 99]);
  expect(each(intention, ['0', '100', '2.5'])).toEqual([undefined, undefined, undefined]);
});

test.each([
  ['21:30', '21:30'],
  ['21.30', '21:30'],
  ['2130', '21:30'],
  ['9:30 pm', '21:30'],
  ['9:30\u202FP.M.', '21:30'],
  ['๒๑.๓๐', '21:30'],
  ['930', '09:30'],
  ['21', '21:00'],
  ['9pm', '21:00'],
  ['12:05 am', '00:05'],
  ['12:05 pm', '12:05'],
])('the time "%s" is %s', (text, value) => {
  expect(parseTime(text)).toEqual({ value });
});

test.each([
  ['', /Enter a time/],
  ['24:00', /0 to 23/],
  ['21:60', /00 to 59/],
  ['13:00 pm', /1 to 12/],
  ['21:3', /such as/],
  ['late', /such as/],
])('the time "%s" is refused', (text, cause) => {
  expect(parseTime(text).error).toMatch(cause);
});
