// What some drinks cost: as logged in each currency, and converted into the display currency.
import { paidFor } from '../drinks/drinks';
import { convert, findLink } from './rates';

/** By code, as `{ currency, count, minor, link, converted }`. Without a rate, the last two are `null`. */
function totalsOf(drinks, rates, displayCurrency) {
  const totals = new Map();
  for (const drink of drinks) {
    const total = totals.get(drink.currency) ?? { count: 0, minor: 0 };
    total.count += 1;
    total.minor += paidFor(drink);
    totals.set(drink.currency, total);
  }
  return [...totals.keys()].sort().map((currency) => {
    const { count, minor } = totals.get(currency);
    const link = findLink(rates, currency, displayCurrency);
    return {
      currency,
      count,
      minor,
      link,
      // Few callers show this, and a tap should not pay for it.
      get converted() {
        return link && convert([{ minor, currency, link }], displayCurrency);
      },
    };
  });
}

/**
 * The `totals` in each currency, and their converted sum over `divisor`. `missing` names those that
 * were paid in but have no rate. `minor` leaves them out, and is `null` when that leaves nothing.
 */
export function spendOn(drinks, { rates, settings: { displayCurrency } }, divisor) {
  const totals = totalsOf(drinks, rates, displayCurrency);
  const paid = totals.filter((total) => total.minor > 0);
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
