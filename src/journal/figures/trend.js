// The three periods of Spent, and the points of their chart.
import { daysIn, drinksOf } from '../drinks/dayIndex';
import { spendOn } from '../money/spend';
import {
  dateOf,
  eachDay,
  eachWeek,
  monthOf,
  monthRange,
  weekRange,
  yearRange,
} from '../time/calendar';

export function periodRange(period, today, weekStart) {
  if (period === 'week') return weekRange(today, weekStart);
  return period === 'month' ? monthRange(monthOf(today)) : yearRange(today);
}

const busiest = (days) => Math.max(0, ...days.map(([, drinks]) => drinks.length));

/** Each day up to today, or up to a drink that a flight west left on a later date. */
function daySpans(range, days, today) {
  const to = days.reduce((last, [dayKey]) => (dayKey > last ? dayKey : last), today);
  return eachDay({ from: range.from, to }).map((dayKey) => ({ from: dayKey, to: dayKey }));
}

/** A week is labelled only where it is the first to start in its month. */
function tickOf(period, { from }) {
  const dayOfMonth = Number(from.slice(8));
  if (period === 'month') return String(dayOfMonth);
  if (period === 'week') return dateOf(from).format('ddd');
  return dayOfMonth <= 7 ? dateOf(from).format('MMM') : '';
}

/** A point for each day, or for each week of the year. `fill` is its glass, from 0 to 1. */
export function trendOf(journal, period, today) {
  const { weekStart } = journal.settings;
  const range = periodRange(period, today, weekStart);
  const days = daysIn(journal.days, range);
  const spans = period === 'year' ? eachWeek(range, weekStart) : daySpans(range, days, today);
  const fullGlass = busiest(days) || 1;

  const ticks = spans.map((span) => tickOf(period, span));
  return spans.map((span, index) => {
    const ownDays = daysIn(journal.days, span);
    const drinks = drinksOf(ownDays);
    return {
      ...span,
      tick: ticks[index] === ticks[index - 1] ? '' : ticks[index],
      count: drinks.length,
      spend: spendOn(drinks, journal),
      fill: busiest(ownDays) / fullGlass,
    };
  });
}

/** Labels for the days of a week that are still to come, so that its chart keeps a week's shape. */
export function ticksAhead(period, range, points) {
  const days = period === 'week' ? eachDay(range).slice(points.length) : [];
  return days.map((from) => tickOf(period, { from }));
}

/** Round, evenly spaced amounts from 0 that cover the highest, in at most three steps. */
export function axisFor(highestMinor) {
  if (highestMinor === 0) return [0];
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(1, highestMinor / 3)));
  const step = [1, 2, 5, 10]
    .map((each) => each * magnitude)
    .find((each) => each * 3 >= highestMinor);
  return Array.from({ length: Math.ceil(highestMinor / step) + 1 }, (_, index) => index * step);
}
