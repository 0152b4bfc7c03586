// A year's spend placed among other things that it could buy.
import { toMinor } from '../money/minorUnits';
import { convert, findLink } from '../money/rates';

export const LADDER_CURRENCY = 'USD';

// Cheapest first.
const ITEMS = [
  ['bus', 'Bus ticket', 3],
  ['cinema', 'Cinema ticket', 15],
  ['pizza', 'Large pizza', 25],
  ['trainers', 'Trainers', 120],
  ['bicycle', 'Second-hand bicycle', 250],
  ['camping', 'Camping trip', 300],
  ['subscriptions', 'A year of subscriptions', 400],
  ['console', 'Games console', 500],
  ['gym', 'A year at the gym', 600],
  ['espresso', 'Espresso machine', 1500],
  ['tokyo', 'Return flight to Tokyo', 1500],
  ['scooter', 'Scooter', 5000],
  ['world', 'Round-the-world trip for two', 20_000],
  ['sailboat', 'Small sailboat', 30_000],
  ['car', 'Electric car', 45_000],
  ['space', 'Rideshare launch to space', 1_000_000],
].map(([id, label, refPriceUSD]) => ({ id, label, refPriceUSD }));

/**
 * The items at converted prices, and how many of them the spend has reached (`null` for a spend
 * that could not be converted). Without a rate for the items' dollars there is no ladder.
 */
export function ladderFor(spend, rates) {
  const currency = LADDER_CURRENCY;
  const link = findLink(rates, currency, spend.currency);
  if (!link) return null;
  const items = ITEMS.map(({ id, label, refPriceUSD }) => ({
    id,
    label,
    minor: convert([{ minor: toMinor(refPriceUSD, currency), currency, link }], spend.currency),
  }));
  const reached = items.filter((item) => item.minor <= spend.minor).length;
  return { items, reached: spend.minor === null ? null : reached };
}
