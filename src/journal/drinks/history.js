// Questions about past drinks: the currencies that they are in, and what they usually were and cost.
import { memoizeWeakly } from '../memoize';
import { dayRange, laterOf } from '../time/calendar';
import { dayOf } from '../time/dayEnd';
import { daysWithDrinks, drinksOn, monthsWithDrinks } from './dayIndex';
import { inTimeOrder, paidFor } from './drinks';

const PRICES_COMPARED = 20;

/** Map<currency, whether anything was paid in it that month>. */
const currenciesOf = memoizeWeakly((month) => {
  const isPaid = new Map();
  for (const drinks of month.values()) {
    for (const drink of drinks) {
      if (!isPaid.get(drink.currency)) isPaid.set(drink.currency, paidFor(drink) > 0);
    }
  }
  return isPaid;
});

export function currenciesUsed(days) {
  const codes = [...days.values()].flatMap((month) => [...currenciesOf(month).keys()]);
  return [...new Set(codes)].sort();
}

export const currenciesInUse = ({ days, settings }) => [
  ...new Set([settings.logCurrency, ...currenciesUsed(days), settings.displayCurrency]),
];

export const hasPaidDrink = (days) =>
  [...days.values()].some((month) => [...currenciesOf(month).values()].includes(true));

/** From the first drink to today, or to a drink that a flight west left on a later date. */
export function journalRange(days, today) {
  const months = monthsWithDrinks(days);
  if (months.length === 0) return dayRange(today);
  return {
    from: daysWithDrinks(days, months[0])[0],
    to: laterOf(today, daysWithDrinks(days, months.at(-1)).at(-1)),
  };
}

/** The drinks of some `[dayKey, drinks]`. A day is sorted only if the caller gets as far as it. */
function* newestFirst(someDays) {
  for (const [, drinks] of [...someDays].sort(([a], [b]) => (a < b ? 1 : -1))) {
    yield* inTimeOrder(drinks).reverse();
  }
}

function lastPrices(days, currency) {
  const prices = [];
  for (const key of monthsWithDrinks(days).reverse()) {
    if (!currenciesOf(days.get(key)).get(currency)) continue;
    for (const drink of newestFirst(days.get(key))) {
      if (drink.currency === currency && paidFor(drink) > 0) prices.push(drink.price);
      if (prices.length === PRICES_COMPARED) return prices;
    }
  }
  return prices;
}

/** The commonest of the last prices paid in a currency, the latest of a tie, or `null` for none. */
export function commonestPrice(days, currency) {
  const prices = lastPrices(days, currency);
  const timesPaid = (price) => prices.filter((each) => each === price).length;
  return prices.reduce((best, price) => (timesPaid(price) > timesPaid(best) ? price : best), null);
}

/** If new settings take Today back a day, to `dayKey`, the `drinks` since midnight go back with it. */
export function drinksGoingBack({ days, settings }, changes, now) {
  const { dayEndsAt } = { ...settings, ...changes };
  const [today, dayKey] = [settings?.dayEndsAt ?? dayEndsAt, dayEndsAt].map((hour) =>
    dayOf(now, hour),
  );
  const isSinceMidnight = ({ loggedAt }) => dayOf(loggedAt, dayEndsAt) === dayKey;
  return { dayKey, drinks: dayKey < today ? drinksOn(days, today).filter(isSinceMidnight) : [] };
}
