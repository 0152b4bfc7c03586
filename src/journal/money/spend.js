// What some drinks cost: as logged in each currency, and converted into the display currency.
import { drinksIn } from '../drinks/dayIndex';
import { paidFor } from '../drinks/drinks';
import { convert, findLink } from './rates';

export function totalsByCurrency(drinks) {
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
 * `missing` names the currencies that were paid in but have no rate. `minor` leaves them out, and is
 * `null` when that leaves nothing.
 */
export function spendOn(drinks, { rates, settings: { displayCurrency } }) {
  const totals = totalsByCurrency(drinks);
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
    minor: isUnknown ? null : convert(known, displayCurrency),
  };
}

export const spendIn = (journal, range) => spendOn(drinksIn(journal.days, range), journal);
