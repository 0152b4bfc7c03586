import * as fc from 'fast-check';
import { aDrink, aRate, SHARED } from '../../../test/journals';
import { aJournal, british, submit } from '../../../test/rules';
import { periodAround } from '../figures/periods';
import { rangeFigures } from '../figures/rangeFigures';
import { rateForm } from '../forms/rateForm';
import { spendOn } from './spend';

const paid = (price, currency) => aDrink('2027-01-08', { price, currency });
const spend = (drinks, rates, displayCurrency = 'GBP') =>
  spendOn(drinks, aJournal({ rates, settings: { displayCurrency } }));

test.each([
  ['£1.08', [paid(5000, 'THB')], { THB: 0.0215 }],
  ['£27.75', Array(10).fill(paid(12500, 'THB')), { THB: 0.0222 }],
  ['£6.22', [paid(12500, 'THB'), paid(650, 'JPY')], { THB: 0.0222, JPY: 0.0053 }],
  ['£3.25', [paid(1250, 'KWD')], { KWD: 2.6 }],
  ['£4.35', [paid(150000, 'VND')], { VND: 0.000029 }],
])('conversion rounds once, after the sum: %s', (total, drinks, toPounds) => {
  const rates = Object.entries(toPounds).map(([code, rate]) => aRate(code, 'GBP', rate));
  expect(british.spend(spend(drinks, rates))).toBe(total);
});

describe('with £5.50, ฿120 and a rate from THB to GBP', () => {
  const drinks = [paid(550, 'GBP'), paid(12000, 'THB')];
  const rates = [aRate('THB', 'GBP', 0.022)];

  test('pounds use the rate and baht its inverse', () => {
    expect(spend(drinks, rates).minor).toBe(814);
    expect(spend(drinks, rates, 'THB').minor).toBe(37000);
  });

  test("each currency's total has what it converts to", () => {
    const converted = (...args) => spend(drinks, ...args).totals.map((total) => total.converted);
    expect(converted(rates)).toEqual([550, 264]);
    expect(converted([])).toEqual([550, null]);
  });

  test('dollars miss both until one rate links them', () => {
    expect(spend(drinks, rates, 'USD').missing).toEqual(['GBP', 'THB']);
    expect(british.spend(spend(drinks, rates, 'USD'))).toBe('—');
    expect(spend(drinks, [...rates, aRate('USD', 'GBP', 0.8)], 'USD').minor).toBe(1018);
  });

  test('without the rate, baht are left out and named', () => {
    expect(spend(drinks, [])).toMatchObject({ minor: 550, missing: ['THB'] });
  });
});

test('a currency with only free drinks is counted, and needs no rate', () => {
  expect(
    spend([aDrink('2027-01-08', { ...SHARED, currency: 'THB' }), paid(0, 'JPY')], []),
  ).toMatchObject({
    totals: [
      { currency: 'JPY', count: 1, minor: 0 },
      { currency: 'THB', count: 1, minor: 0 },
    ],
    missing: [],
    currency: 'GBP',
    minor: 0,
  });
});

test('each earlier period equals exact fractions, with rates typed in either direction', () => {
  const SCALE = { JPY: 1n, VND: 1n, GBP: 100n, THB: 100n, KWD: 1000n };
  const code = fc.constantFrom(...Object.keys(SCALE));
  const quote = fc.record({
    digits: fc.integer({ min: 1, max: 99999 }),
    places: fc.integer({ min: 2, max: 5 }),
    isInverted: fc.boolean(),
  });
  const quotes = fc.record(Object.fromEntries(Object.keys(SCALE).map((each) => [each, quote])));
  const prices = fc.array(fc.tuple(fc.integer({ min: 0, max: 20000 }), code, fc.nat(70)), {
    maxLength: 20,
    size: 'max',
  });

  // Every currency is quoted against a hub, so the display currency is zero, one or two steps away.
  const property = fc.property(prices, quotes, code, code, (items, quoted, hub, display) => {
    const inHub = (currency) => {
      const { digits, places, isInverted } = quoted[currency];
      const fraction = currency === hub ? [1n, 1n] : [BigInt(digits), 10n ** BigInt(places)];
      return isInverted ? fraction.reverse() : fraction;
    };
    const rates = Object.entries(quoted)
      .filter(([currency]) => currency !== hub)
      .map(([currency, { digits, places, isInverted }]) => {
        const form = rateForm({ currency, displayCurrency: hub, quote: null }, { format: british });
        const typed = {
          [isInverted ? 'inverse' : 'rate']: (digits / 10 ** places).toFixed(places),
        };
        return { ...aRate(), ...submit(form, typed).result[0] };
      });

    function exactTotal(drinks) {
      let [top, bottom] = [0n, 1n];
      for (const { price, currency } of drinks) {
        const [[a, b], [c, d]] = [inHub(currency), inHub(display)];
        const [times, over] = [BigInt(price) * a * d * SCALE[display], b * c * SCALE[currency]];
        [top, bottom] = [top * over + times * bottom, bottom * over];
      }
      return Number((2n * top + bottom) / (2n * bottom));
    }

    const today = '2027-01-08';
    const drinks = items.map(([price, currency, ago]) =>
      aDrink(new Date(Date.parse(today) - ago * 864e5).toISOString().slice(0, 10), {
        price,
        currency,
      }),
    );
    const journal = aJournal({ drinks, rates, settings: { displayCurrency: display } });
    for (const period of ['week', 'month']) {
      let [dayKey, seen] = [today, 0];
      while (dayKey) {
        const { range, previous } = periodAround(journal, period, dayKey, today);
        const own = drinks.filter(
          (drink) => drink.dayKey >= range.from && drink.dayKey <= range.to,
        );
        expect(rangeFigures(journal, range, today).spend.minor).toBe(exactTotal(own));
        [dayKey, seen] = [previous, seen + own.length];
      }
      expect(seen).toBe(drinks.length);
    }
  });
  fc.assert(property, { seed: 21, numRuns: 200 });
});
