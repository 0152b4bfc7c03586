// The rows of the rates editor. A pair is `{ currency, displayCurrency }`, and a quote is a pair with
// its `perDisplayUnit`, as in a record.
import { divideToDigits } from '../decimal';
import { commonestPrice, currenciesUsed } from '../drinks/history';
import { LADDER_CURRENCY } from '../figures/ladder';
import { toMinor } from './minorUnits';
import { findLink, pairOf } from './rates';

const WORKED_OUT_DIGITS = 6;
const SAMPLE_MAJOR = 100;

/** A rate that nobody typed is shown rounded. */
export const workedOutRate = (numerator, denominator) =>
  divideToDigits(numerator, denominator, WORKED_OUT_DIGITS);

/** The pairs that totals and the ladder need, and then that of every other stored rate. */
export function ratePairs({ days, rates, settings: { logCurrency, displayCurrency } }) {
  const toDisplay = (currency) => ({ currency, displayCurrency });
  const needed = [...currenciesUsed(days), logCurrency, LADDER_CURRENCY].sort().map(toDisplay);
  const stored = rates.map((rate) =>
    rate.currency === displayCurrency ? toDisplay(rate.displayCurrency) : rate,
  );
  const pairs = new Map([...needed, ...stored].map((pair) => [pairOf(pair), pair]));
  return [...pairs.values()].filter((pair) => pair.currency !== pair.displayCurrency);
}

/**
 * A pair with its `link`, its own `record` and the `quote` to show, each `null` if there is none.
 * `sampleMinor` is an amount to preview the rate with: one the person has paid, if there is any.
 */
export function rateRow({ days, rates }, { currency, displayCurrency }) {
  const pair = { currency, displayCurrency };
  const link = findLink(rates, currency, displayCurrency);
  const record = link?.path.length === 1 ? link.path[0] : null;
  const quote =
    record ??
    (link && { ...pair, perDisplayUnit: workedOutRate(link.numerator, link.denominator) });
  const sampleMinor = commonestPrice(days, currency) ?? toMinor(SAMPLE_MAJOR, currency);
  return { ...pair, link, record, quote, sampleMinor };
}
