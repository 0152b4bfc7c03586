// A year's spend placed among other things that it could buy.
import { decimalsOf } from '../money/currencies';
import { toMinor } from '../money/minorUnits';
import { convert, findLink } from '../money/rates';

export const LADDER_CURRENCY = 'USD';

// A price this large shows no decimals, which would make it look exact.
const ROUGH_FROM_MAJOR = 100;

// Cheapest first. The last column is the item within a sentence.
const ITEMS = [
  ['bus', 'Bus ticket', 3, 'a bus ticket'],
  ['cinema', 'Cinema ticket', 15, 'a cinema ticket'],
  ['pizza', 'Large pizza', 25, 'a large pizza'],
  ['trainers', 'Trainers', 120, 'a pair of trainers'],
  ['bicycle', 'Second-hand bicycle', 250, 'a second-hand bicycle'],
  ['camping', 'Camping trip', 300, 'a camping trip'],
  ['subscriptions', 'A year of subscriptions', 400, 'a year of subscriptions'],
  ['console', 'Games console', 500, 'a games console'],
  ['gym', 'A year at the gym', 600, 'a year at the gym'],
  ['espresso', 'Espresso machine', 1500, 'an espresso machine'],
  ['tokyo', 'Return flight to Tokyo', 1500, 'a return flight to Tokyo'],
  ['scooter', 'Scooter', 5000, 'a scooter'],
  ['world', 'Round-the-world trip for two', 20_000, 'a round-the-world trip for two'],
  ['sailboat', 'Small sailboat', 30_000, 'a small sailboat'],
  ['car', 'Electric car', 45_000, 'an electric car'],
  ['space', 'Rideshare launch to space', 1_000_000, 'a rideshare launch to space'],
].map(([id, label, refPriceUSD, phrase]) => ({ id, label, refPriceUSD, phrase }));

function placeInWords(reached) {
  const [below, above] = [ITEMS[reached - 1], ITEMS[reached]];
  if (below && above) return `Between ${below.phrase} and ${above.phrase}`;
  return above ? `Below ${above.phrase}` : `Beyond ${below.phrase}`;
}

/**
 * The items at converted prices, how many of them the spend has `reached`, and that `place` in words.
 * Both are `null` for a spend that could not be converted. Without a dollar rate there is no ladder.
 */
export function ladderFor(spend, rates) {
  const currency = LADDER_CURRENCY;
  const link = findLink(rates, currency, spend.currency);
  if (!link) return null;
  const items = ITEMS.map(({ id, label, refPriceUSD }) => {
    const price = { minor: toMinor(refPriceUSD, currency), currency, link };
    const minor = convert([price], spend.currency);
    const isRough = minor >= toMinor(ROUGH_FROM_MAJOR, spend.currency);
    return { id, label, minor, decimals: isRough ? 0 : decimalsOf(spend.currency) };
  });
  if (spend.minor === null) return { items, reached: null, place: null };
  const reached = items.filter((item) => item.minor <= spend.minor).length;
  return { items, reached, place: placeInWords(reached) };
}
