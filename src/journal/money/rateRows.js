// The rows of the rates editor.
import { Big } from 'big.js';
import { currenciesUsed, lastPricePaid } from '../drinks/history';
import { LADDER_CURRENCY } from '../figures/ladder';
import { toMinor } from './minorUnits';
import { findLink } from './rates';

const WORKED_OUT_DIGITS = 6;
const SAMPLE_MAJOR = 100;

/** A rate that was typed this way round is shown as typed; one that is worked out is rounded. */
function shownRate(link, isWorkedOut) {
  return isWorkedOut ? Big(link.times).div(link.over).prec(WORKED_OUT_DIGITS) : link.times;
}

/** `sampleMinor` is an amount to preview the rate with: one the person has paid, if there is any. */
export function rateRows({ days, rates, settings: { logCurrency, displayCurrency } }) {
  const codes = new Set([...currenciesUsed(days), logCurrency, LADDER_CURRENCY]);
  codes.delete(displayCurrency);
  return [...codes].sort().map((currency) => {
    const link = findLink(rates, currency, displayCurrency);
    const isWorkedOut = Boolean(
      link && (link.parts.length > 1 || link.parts[0].currency !== currency),
    );
    return {
      currency,
      displayCurrency,
      link,
      isWorkedOut,
      rate: link && shownRate(link, isWorkedOut),
      sampleMinor: lastPricePaid(days, currency) ?? toMinor(SAMPLE_MAJOR, currency),
    };
  });
}
