// The rows of the rates editor.
import { divideToDigits } from '../decimal';
import { commonestPrice, currenciesUsed } from '../drinks/history';
import { LADDER_CURRENCY } from '../figures/ladder';
import { toMinor } from './minorUnits';
import { currenciesWithRates, findLink, ratesOf } from './rates';

const WORKED_OUT_DIGITS = 6;
const SAMPLE_MAJOR = 100;

/**
 * A row's rate as the fields of a record, either way round. It is as typed if it was typed that way,
 * and rounded if not.
 */
export function quoteOf({ currency: own, displayCurrency: display, link }, isSwapped) {
  const [currency, displayCurrency] = isSwapped ? [display, own] : [own, display];
  if (!link) return { currency, displayCurrency };
  const [record, secondRecord] = link.path;
  const [dividend, divisor] = isSwapped
    ? [link.denominator, link.numerator]
    : [link.numerator, link.denominator];
  const isAsTyped = !secondRecord && record.currency === currency;
  const perDisplayUnit = isAsTyped
    ? record.perDisplayUnit
    : divideToDigits(dividend, divisor, WORKED_OUT_DIGITS);
  return { currency, displayCurrency, perDisplayUnit };
}

/** `sampleMinor` is an amount to preview the rate with: one the person has paid, if there is any. */
export function rateRows({ days, rates, settings: { logCurrency, displayCurrency } }) {
  const codes = new Set([
    ...currenciesUsed(days),
    logCurrency,
    LADDER_CURRENCY,
    ...currenciesWithRates(rates),
  ]);
  codes.delete(displayCurrency);
  return [...codes].sort().map((currency) => {
    const link = findLink(rates, currency, displayCurrency);
    const isWorkedOut = link?.path.length > 1;
    return {
      currency,
      displayCurrency,
      link,
      isWorkedOut,
      isSwapped: !isWorkedOut && link?.path[0].currency === displayCurrency,
      // With no way to the display currency, its rates against others must still be removable.
      records: link?.path ?? ratesOf(rates, currency),
      sampleMinor: commonestPrice(days, currency) ?? toMinor(SAMPLE_MAJOR, currency),
    };
  });
}
