// The weeks that Days lists under a month, and what a week has come to on average.
import { divideRounded } from '../decimal';
import { journalRange } from '../drinks/history';
import { convertTotals } from '../money/spend';
import { addDays, daysApart, eachWeek, monthOf, monthRange, weekRange } from '../time/calendar';
import { rangeFigures } from './rangeFigures';

const AVERAGED_WEEKS = { min: 2, max: 12 };

/** The whole weeks that touch a month, newest first, each as its range and its figures. */
export function weeksOfMonth(journal, month, today) {
  const { weekStart } = journal.settings;
  const { from, to } = monthRange(month);
  const aWeekAgo = addDays(today, -7);
  const start = month === monthOf(today) && aWeekAgo < from ? aWeekAgo : from;
  const firstDay = journalRange(journal.days, today).from;

  return eachWeek({ from: start, to }, weekStart)
    .map((part) => weekRange(part.from, weekStart))
    .filter((week) => week.to >= firstDay)
    .map((week) => ({ ...week, ...rangeFigures(journal, week, today) }))
    .filter((week) => week.from <= today || week.count > 0)
    .reverse();
}

/**
 * The last finished weeks that began on or after the first drink: how many they are, their `total`,
 * and the `count` and `spend` of an average one. It is `null` while there are too few.
 */
export function averageWeek(journal, today) {
  const thisWeek = weekRange(today, journal.settings.weekStart).from;
  const wholeWeeks = Math.floor(daysApart(journalRange(journal.days, today).from, thisWeek) / 7);
  const weekCount = Math.min(wholeWeeks, AVERAGED_WEEKS.max);
  if (weekCount < AVERAGED_WEEKS.min) return null;

  const range = { from: addDays(thisWeek, -7 * weekCount), to: addDays(thisWeek, -1) };
  const total = rangeFigures(journal, range, today);
  return {
    weekCount,
    total,
    count: divideRounded(total.count, weekCount, 1),
    spend: convertTotals(total.spend.totals, journal, weekCount),
  };
}
