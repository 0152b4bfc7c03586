// Drinks by month and then by day: Map<month, Map<dayKey, Drink[]>>. A change copies one month and
// shares the rest, so a tap never goes through the drinks of other months.
import { eachMonth, isInRange, monthOf } from '../time/calendar';

export const NO_DAYS = new Map();
const NO_DRINKS = [];

export const drinksOn = (days, dayKey) => days.get(monthOf(dayKey))?.get(dayKey) ?? NO_DRINKS;

/** A copy of the index in which each of the `[dayKey, drinks]` entries replaces that day. */
function withDays(days, entries) {
  const copies = new Map();
  for (const [dayKey, drinks] of entries) {
    const key = monthOf(dayKey);
    if (!copies.has(key)) copies.set(key, new Map(days.get(key)));
    if (drinks.length > 0) copies.get(key).set(dayKey, drinks);
    else copies.get(key).delete(dayKey);
  }
  const next = new Map(days);
  copies.forEach((month, key) => (month.size > 0 ? next.set(key, month) : next.delete(key)));
  return next;
}

export function indexDrinks(days, drinks) {
  const changed = new Map();
  for (const drink of drinks) {
    const day = changed.get(drink.dayKey);
    if (day) day.push(drink);
    else changed.set(drink.dayKey, [...drinksOn(days, drink.dayKey), drink]);
  }
  return withDays(days, changed);
}

/** Applies a Map<drink, its replacement or `null`>. A drink that stays on its day keeps its place. */
export function reindexDrinks(days, replacements) {
  const moved = [];
  function replace(drink) {
    const next = replacements.has(drink) ? replacements.get(drink) : drink;
    if (next?.dayKey === drink.dayKey) return [next];
    if (next) moved.push(next);
    return [];
  }
  const dayKeys = new Set([...replacements.keys()].map((drink) => drink.dayKey));
  const changed = [...dayKeys].map((dayKey) => [dayKey, drinksOn(days, dayKey).flatMap(replace)]);
  return indexDrinks(withDays(days, changed), moved);
}

/** The days of a range that have drinks, as `[dayKey, drinks]` in no set order. */
export function daysIn(days, range) {
  const found = [];
  for (const month of eachMonth(range)) {
    days.get(month)?.forEach((drinks, dayKey) => {
      if (isInRange(dayKey, range)) found.push([dayKey, drinks]);
    });
  }
  return found;
}

export const monthsWithDrinks = (days) => [...days.keys()].sort();

export const daysWithDrinks = (days, month) => [...days.get(month).keys()].sort();
