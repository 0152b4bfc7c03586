// Questions about the whole journal: which currencies it holds, and what was last paid in each.
import { monthsWithDrinks } from './dayIndex';
import { inTimeOrder, paidFor } from './drinks';

// The index replaces a month whenever it changes, so what was found in one stays true of it.
const summaries = new WeakMap();

/** Map<currency, the month's last day with a paid drink in it, or '' for none>. */
function summaryOf(month) {
  if (!summaries.has(month)) {
    const lastPaidDays = new Map();
    month.forEach((drinks, dayKey) => {
      for (const drink of drinks) {
        const last = lastPaidDays.get(drink.currency) ?? '';
        lastPaidDays.set(drink.currency, paidFor(drink) > 0 && dayKey > last ? dayKey : last);
      }
    });
    summaries.set(month, lastPaidDays);
  }
  return summaries.get(month);
}

export function currenciesUsed(days) {
  const codes = [...days.values()].flatMap((month) => [...summaryOf(month).keys()]);
  return [...new Set(codes)].sort();
}

export const currenciesInUse = ({ days, settings }) => [
  ...new Set([settings.logCurrency, settings.displayCurrency, ...currenciesUsed(days)]),
];

export const hasPaidDrink = (days) =>
  [...days.values()].some((month) => [...summaryOf(month).values()].some(Boolean));

/** In minor units, or `null` if nothing was ever paid in the currency. */
export function lastPricePaid(days, currency) {
  for (const key of monthsWithDrinks(days).reverse()) {
    const month = days.get(key);
    const dayKey = summaryOf(month).get(currency);
    if (dayKey) {
      const paid = month.get(dayKey).filter((each) => each.currency === currency && paidFor(each));
      return inTimeOrder(paid).pop().price;
    }
  }
  return null;
}
