// Drinks that are had again: a round, the recent ones and the one for Again. None of it is stored.
import { divideRounded } from '../decimal';
import { memoize } from '../memoize';
import { addDays } from '../time/calendar';
import { instantOf, MINUTE_MS } from '../time/timestamps';
import { daysIn, drinksOn } from './dayIndex';
import { byInstant, kindOf, latestOf, paidFor, usualDetails } from './drinks';
import { volumeIn } from './measures';

const RECENT_DAYS = 90;
const RECENT_DRINKS = 3;
const AGAIN_MS = 6 * 60 * MINUTE_MS;

/** Returns a function to text that is the same for drinks that read the same, letter case aside. */
function likenessIn({ volumeUnit }) {
  const asShown = (drink) => ({
    ...drink,
    volumeMl: volumeIn(drink.volumeMl, volumeUnit),
    abvPct: divideRounded(drink.abvPct, 1, 2),
  });
  const figuresOf = memoize((drink) => kindOf(asShown(drink)), kindOf);
  return (drink) => `${figuresOf(drink)} ${drink.name?.normalize().toLowerCase() ?? ''}`;
}

export function othersLike(drink, { days, settings }) {
  const likenessOf = likenessIn(settings);
  const likeness = likenessOf(drink);
  return drinksOn(days, drink.dayKey).filter(
    (other) => other.id !== drink.id && likenessOf(other) === likeness,
  );
}

/** Those of some drinks that are neither shared nor the usual one, in groups that are alike. */
function differentOnes(drinks, settings) {
  const likenessOf = likenessIn(settings);
  const groups = new Map();
  for (const drink of drinks.filter((each) => !each.shared)) {
    const likeness = likenessOf(drink);
    if (groups.has(likeness)) groups.get(likeness).push(drink);
    else groups.set(likeness, [drink]);
  }
  groups.delete(likenessOf(usualDetails(settings, false)));
  return [...groups.values()];
}

const drinksIn = (days, range) => daysIn(days, range).flatMap(([, drinks]) => drinks);

/** The latest different drink, then those had on the most days in a currency that is still in use. */
export function recentDrinks({ days, settings }, today) {
  const drinks = drinksIn(days, { from: addDays(today, 1 - RECENT_DAYS), to: today });
  const lastPaid = latestOf(drinks.filter(paidFor));
  const currencies = [settings.logCurrency, lastPaid?.currency];

  const kinds = differentOnes(drinks, settings)
    .map((group) => ({
      drink: latestOf(group),
      dayCount: new Set(group.map((drink) => drink.dayKey)).size,
    }))
    .sort((a, b) => byInstant(a.drink, b.drink))
    .reverse();
  const regulars = kinds
    .slice(1)
    .filter(({ drink }) => currencies.includes(drink.currency))
    .sort((a, b) => b.dayCount - a.dayCount);

  return [...kinds.slice(0, 1), ...regulars].slice(0, RECENT_DRINKS).map(({ drink }) => drink);
}

/** The latest different drink of the last six hours, or `null`. */
export function drinkForAgain({ days, settings }, today, now) {
  const instant = instantOf(now);
  // A flight, or a change of the day's end, can leave it on a day either side of today.
  const range = { from: addDays(today, -2), to: addDays(today, 2) };
  const lately = drinksIn(days, range).filter(({ loggedAt }) => {
    const age = instant - instantOf(loggedAt);
    return age >= 0 && age < AGAIN_MS;
  });
  return latestOf(differentOnes(lately, settings).flat());
}
