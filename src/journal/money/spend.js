// What some drinks cost: as logged in each currency, and converted into the display currency.
import { paidFor } from '../drinks/drinks';
import { convert, findLink } from './rates';

function totalsByCurrency(drinks) {
  const totals = new Map();
  for (const drink of drinks) {
    const total = totals.get(drink.currency) ?? { currency: drink.currency, count: 0, minor: 0 };
    total.count += 1;
    total.minor += paidFor(drink);
    totals.set(drink.currency, total);
  }
  return [...totals.keys()].sort().map((currency) => totals.get(currency));
}

/**
 * The converted sum of some totals, over `divisor`. `missing` names the currencies that were paid in
 * but have no rate. `minor` leaves them out, and is `null` when that leaves nothing.
 */
export function convertTotals(totals, { rates, settings: { displayCurrency } }, divisor) {
  const paid = totals
    .filter((total) => total.minor > 0)
    .map((total) => ({ ...total, link: findLink(rates, total.currency, displayCurrency) }));
  const known = paid.filter((total) => total.link);
  const missing = paid.filter((total) => !total.link).map((total) => total.currency);
  const isUnknown = missing.length > 0 && known.length === 0;
  return {
    totals,
    missing,
    currency: displayCurrency,
    minor: isUnknown ? null : convert(known, displayCurrency, divisor),
  };
}

export const spendOn = (drinks, journal) => convertTotals(totalsByCurrency(drinks), journal);
