// The person's own exchange rates. A record says that 1 `currency` is `perDisplayUnit` of its
// `displayCurrency`, and there is one record for each pair, in either direction.
import { Big } from 'big.js';
import { divideRounded, timesTenTo } from '../decimal';
import { memoizeWeakly } from '../memoize';
import { addDays } from '../time/calendar';
import { instantOf, wallDay } from '../time/timestamps';
import { decimalsOf } from './currencies';

const FRESH_DAYS = 90;

export const pairOf = (rate) => [rate.currency, rate.displayCurrency].sort().join('/');

export const withoutRate = (rates, rate) => rates.filter((each) => pairOf(each) !== pairOf(rate));

/** Each of the `others` takes the place of its pair's record. */
export const mergeRates = (rates, others) => [
  ...new Map([...rates, ...others].map((rate) => [pairOf(rate), rate])).values(),
];

export const isNewer = (a, b) => instantOf(a.updatedAt) > instantOf(b.updatedAt);

export const isStale = (rate, today) => wallDay(rate.updatedAt) < addDays(today, -FRESH_DAYS);

/** `records` is Map<currency, Map<other currency, the pair's record>>, and `links` are those found so far. */
const indexOf = memoizeWeakly((rates) => {
  const records = new Map();
  const add = (from, to, rate) =>
    (records.get(from) ?? records.set(from, new Map()).get(from)).set(to, rate);
  for (const rate of rates) {
    add(rate.currency, rate.displayCurrency, rate);
    add(rate.displayCurrency, rate.currency, rate);
  }
  return { records, links: new Map() };
});

const olderOf = ([first, second = first]) => (isNewer(first, second) ? second : first);

/** The pair's own record, else the freshest two through one shared currency, else `null`. */
function findPath(records, from, to) {
  const [firstSteps, lastSteps] = [records.get(from), records.get(to)];
  if (!firstSteps || !lastSteps) return null;
  if (firstSteps.has(to)) return [firstSteps.get(to)];

  let [best, bestInstant] = [null, -Infinity];
  for (const via of [...firstSteps.keys()].filter((code) => lastSteps.has(code)).sort()) {
    const path = [firstSteps.get(via), lastSteps.get(via)];
    const instant = Math.min(...path.map((rate) => instantOf(rate.updatedAt)));
    if (instant > bestInstant) [best, bestInstant] = [path, instant];
  }
  return best;
}

// A link is a rate as an undivided fraction, with the `path` of records that it comes from.
const SAME_CURRENCY = { numerator: Big(1), denominator: Big(1), path: [] };

function linkAlong(path, from) {
  let [{ numerator, denominator }, at] = [SAME_CURRENCY, from];
  for (const { currency, displayCurrency, perDisplayUnit } of path) {
    if (at === currency) [numerator, at] = [numerator.times(perDisplayUnit), displayCurrency];
    else [denominator, at] = [denominator.times(perDisplayUnit), currency];
  }
  return { numerator, denominator, path, updatedAt: olderOf(path).updatedAt };
}

export function findLink(rates, from, to) {
  if (from === to) return SAME_CURRENCY;
  const { records, links } = indexOf(rates);
  if (!links.has(from + to)) {
    const path = findPath(records, from, to);
    links.set(from + to, path && linkAlong(path, from));
  }
  return links.get(from + to);
}

/**
 * Adds `{ minor, currency, link }` amounts as one fraction, divides that by `divisor`, and rounds to
 * minor units of `to`.
 */
export function convert(amounts, to, divisor = 1) {
  if (divisor === 1 && amounts.every(({ currency }) => currency === to)) {
    return amounts.reduce((sum, { minor }) => sum + minor, 0);
  }
  let [sum, denominator] = [Big(0), Big(1)];
  for (const { minor, currency, link } of amounts) {
    const amount = timesTenTo(minor, decimalsOf(to) - decimalsOf(currency)).times(link.numerator);
    sum = sum.times(link.denominator).plus(amount.times(denominator));
    denominator = denominator.times(link.denominator);
  }
  return divideRounded(sum, denominator.times(divisor));
}
