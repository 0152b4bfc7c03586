// The person's own exchange rates. A record says that 1 `currency` is `perDisplayUnit` of its
// `displayCurrency`, and there is one record for each pair, in either direction.
import { Big } from 'big.js';
import { divideRounded, timesTenTo } from '../decimal';
import { daysApart } from '../time/calendar';
import { instantOf, wallDay } from '../time/timestamps';
import { decimalsOf } from './currencies';
import { toMajor } from './minorUnits';

const FRESH_DAYS = 90;

export const pairOf = (rate) => [rate.currency, rate.displayCurrency].sort().join('/');

export const withoutRate = (rates, rate) => rates.filter((each) => pairOf(each) !== pairOf(rate));

export const withRate = (rates, rate) => [...withoutRate(rates, rate), rate];

export const isNewer = (a, b) => instantOf(a.updatedAt) > instantOf(b.updatedAt);

export const isStale = (rate, today) => daysApart(wallDay(rate.updatedAt), today) > FRESH_DAYS;

// A link is a rate as an undivided fraction, `times / over`, with the records that it comes from.
const SAME_CURRENCY = { times: Big(1), over: Big(1), parts: [] };

/** Map<other currency, link> for each record that names `from`. */
function linksFrom(rates, from) {
  const links = new Map();
  const add = (to, times, over, rate) =>
    links.set(to, { times: Big(times), over: Big(over), parts: [rate], updatedAt: rate.updatedAt });
  for (const rate of rates) {
    if (rate.currency === from) add(rate.displayCurrency, rate.perDisplayUnit, 1, rate);
    else if (rate.displayCurrency === from && !links.has(rate.currency)) {
      add(rate.currency, 1, rate.perDisplayUnit, rate);
    }
  }
  return links;
}

const chain = (first, second) => ({
  times: first.times.times(second.times),
  over: first.over.times(second.over),
  parts: [...first.parts, ...second.parts],
  updatedAt: (isNewer(first, second) ? second : first).updatedAt,
});

/** The pair's own rate or its inverse, else the freshest two through one shared currency. */
export function findLink(rates, from, to) {
  if (from === to) return SAME_CURRENCY;
  const firstSteps = linksFrom(rates, from);
  if (firstSteps.has(to)) return firstSteps.get(to);

  let best = null;
  for (const via of [...firstSteps.keys()].sort()) {
    const secondStep = linksFrom(rates, via).get(to);
    const path = secondStep && chain(firstSteps.get(via), secondStep);
    if (path && (!best || isNewer(path, best))) best = path;
  }
  return best;
}

/** Adds `{ minor, currency, link }` amounts as one fraction, and rounds to minor units of `to`. */
export function convert(amounts, to) {
  let [sum, over] = [Big(0), Big(1)];
  for (const { minor, currency, link } of amounts) {
    const amount = toMajor(minor, currency).times(link.times);
    sum = sum.times(link.over).plus(amount.times(over));
    over = over.times(link.over);
  }
  return divideRounded(timesTenTo(sum, decimalsOf(to)), over);
}
