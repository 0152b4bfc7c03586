import iso from 'currency-codes';
import { british } from '../../../test/rules';
import { createFormat, joinWithDots } from '../format';
import { currencyChoices, decimalsOf } from './currencies';

const FUNDS = 'BOV CHE CHW CLF COU MXV USN UYI UYW XDR XSU XUA XBA XBB XBC XBD';
const METALS_AND_TESTS = 'XAG XAU XPD XPT XTS XXX';
const NOT_SPENT = `${FUNDS} ${METALS_AND_TESTS}`.split(' ');

test('every spendable ISO 4217 currency is offered with its decimals, and nothing else', () => {
  const spendable = iso.data.filter(({ code }) => !NOT_SPENT.includes(code));
  expect(currencyChoices([]).sort()).toEqual([...spendable.map(({ code }) => code), 'XCG'].sort());
  expect(spendable.filter(({ code, digits }) => decimalsOf(code) !== digits)).toEqual([]);
});

test('currencies in use come first, even unknown ones, then the presets', () => {
  expect(currencyChoices(['JPY', 'ZZZ']).slice(0, 4)).toEqual(['JPY', 'ZZZ', 'GBP', 'USD']);
});

test.each([
  [650, 'JPY', /^JP¥650$/],
  [550, 'GBP', /^£5\.50$/],
  [99000, 'HUF', /^HUF\s990\.00$/],
  [1250, 'KWD', /^KWD\s1\.250$/],
  [100, 'ZZZ', /^ZZZ\s1\.00$/],
])("%d minor units of %s take the table's decimals", (minor, currency, text) => {
  expect(british.money(minor, currency)).toMatch(text);
});

test("money follows the phone's locale without formatToParts", () => {
  const toParts = jest.spyOn(Intl.NumberFormat.prototype, 'formatToParts');
  expect(createFormat({ languageTag: 'de-DE' }).money(120050, 'EUR')).toMatch(/^1\.200,50\s€$/);
  expect(toParts).not.toHaveBeenCalled();
});

test('a right-to-left amount is fenced off inside an English line', () => {
  const amount = createFormat({ languageTag: 'ar-EG' }).money(550, 'AED');
  expect(joinWithDots('Logged', amount)).toBe(`Logged · \u200E\u2068${amount}\u2069`);
});
