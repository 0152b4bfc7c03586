// Where the arrows of Days and Spent lead.
import { monthsWithDrinks } from '../drinks/dayIndex';
import { journalRange } from '../drinks/history';
import {
  addDays,
  addMonths,
  earlierOf,
  isInRange,
  last365Days,
  laterOf,
  monthOf,
  monthRange,
  weekRange,
} from '../time/calendar';

// A step lands in the middle of its period, so that the week or the month around that day is plainly
// the same place.
const HALF_DAYS = { week: 4, month: 15 };

/** The days from the first drink to the last, and today. */
export function reachOf(days, today) {
  const { from, to } = journalRange(days, today);
  return { from: earlierOf(from, today), to };
}

/**
 * Spent's 'week' or 'month' around a day, or its 'year', which is the last 365 days. `previous` and
 * `next` are a day of those periods, if the journal reaches them: today, for the present one.
 */
export function periodAround({ days, settings }, period, dayKey, today) {
  if (period === 'year') return { range: last365Days(today), previous: null, next: null };
  const reach = reachOf(days, today);
  const withinReach = (day) => laterOf(reach.from, earlierOf(day, reach.to));
  const rangeOf = (day) =>
    period === 'week' ? weekRange(day, settings.weekStart) : monthRange(monthOf(day));
  const landing = (day) => (isInRange(today, rangeOf(day)) ? today : withinReach(day));

  const range = rangeOf(withinReach(dayKey));
  return {
    range,
    previous: range.from > reach.from ? landing(addDays(range.from, -HALF_DAYS[period])) : null,
    next: range.to < reach.to ? landing(addDays(range.to, HALF_DAYS[period])) : null,
  };
}

/** The calendar shows any past month, but a later one only if it has drinks. */
export function neighbouringMonths(days, month, today) {
  const current = monthOf(today);
  const ahead = monthsWithDrinks(days).filter((each) => each > current);
  return {
    previous:
      month <= current ? addMonths(month, -1) : (ahead.findLast((each) => each < month) ?? current),
    next: month < current ? addMonths(month, 1) : (ahead.find((each) => each > month) ?? null),
  };
}
