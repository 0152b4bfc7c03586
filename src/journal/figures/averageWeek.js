// What a week has come to on average, over the weeks that are wholly on record. A long time with no
// drink is a gap in the record if the journal had not been begun, and a quiet time if it had.
import { divideRounded } from '../decimal';
import { daysWithDrinks, monthsWithDrinks } from '../drinks/dayIndex';
import { journalRange } from '../drinks/history';
import { alcoholIn } from '../drinks/measures';
import { memoizeWeakly } from '../memoize';
import {
  addDays,
  dayAt,
  daysApart,
  earlierOf,
  monthOf,
  weekRange,
  weeksTouching,
} from '../time/calendar';
import { instantOf } from '../time/timestamps';
import { combinedFigures } from './rangeFigures';

const FEWEST_WEEKS = 2;
const RECENT_WEEKS = 12;
const MOST_QUIET_DAYS = 56;

function firstEntered(drinks) {
  const instants = drinks.map((drink) => instantOf(drink.createdAt));
  return drinks[instants.indexOf(instants.reduce((a, b) => Math.min(a, b)))];
}

const firstEnteredIn = memoizeWeakly((month) =>
  firstEntered([...month.values()].map(firstEntered)),
);

/** `createdAt` is in UTC, so its date is taken at the offset where that drink was had. */
function begunOn(days) {
  const { createdAt, loggedAt } = firstEntered([...days.values()].map(firstEnteredIn));
  return dayAt(instantOf(createdAt), loggedAt);
}

const isLong = ({ after, before }) => daysApart(after, before) - 1 > MOST_QUIET_DAYS;

/**
 * The gaps near a range, each as the days `after` and `before` which it lies. One is longer than a
 * month, so it lies between two. Only where there may be one is the rest of the journal read.
 */
function gapsNear(days, { from, to }, today) {
  const months = monthsWithDrinks(days);
  return months
    .map((month, index) => [month, months[index + 1]])
    .filter(([month, next]) => month <= monthOf(to) && (!next || next >= monthOf(from)))
    .map(([month, next]) => ({
      after: daysWithDrinks(days, month).at(-1),
      before: next ? daysWithDrinks(days, next)[0] : today,
    }))
    .filter(isLong)
    .map(({ after, before }) => ({ after, before: earlierOf(before, begunOn(days)) }))
    .filter(isLong);
}

function weeksOnRecord({ days, settings }, range, today) {
  const firstDay = journalRange(days, today).from;
  const gaps = gapsNear(days, { from: range.from, to: addDays(range.to, 6) }, today);
  return weeksTouching(range, settings.weekStart)
    .filter(({ from, to }) => from >= range.from && from >= firstDay && to < today)
    .filter(({ from, to }) => gaps.every((gap) => to <= gap.after || from >= gap.before));
}

/**
 * `{ weekCount, count, alcohol, quietDays, spend }` for an average one of the finished weeks that
 * began in a range, or `null` if too few are on record.
 */
export function averageWeek(journal, range, today) {
  const weeks = weeksOnRecord(journal, range, today);
  const weekCount = weeks.length;
  if (weekCount < FEWEST_WEEKS) return null;

  const total = combinedFigures(journal, weeks, today, weekCount);
  return {
    weekCount,
    count: divideRounded(total.count, weekCount, 1),
    alcohol: alcoholIn(total, journal.settings, { divisor: weekCount }),
    quietDays: divideRounded(total.quietDays, weekCount, 1),
    spend: total.spend,
  };
}

export function recentAverageWeek(journal, today) {
  const thisWeek = weekRange(today, journal.settings.weekStart);
  return averageWeek(
    journal,
    { from: addDays(thisWeek.from, -7 * RECENT_WEEKS), to: today },
    today,
  );
}
