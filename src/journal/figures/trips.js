// Trips: the runs of days with drinks in one currency.
import { daysIn } from '../drinks/dayIndex';
import { paidFor } from '../drinks/drinks';
import { spendOn } from '../money/spend';
import { addDays, daysApart } from '../time/calendar';

const LONGEST_PAUSE_DAYS = 7;

const isLongPause = (after, before) => daysApart(after, before) - 1 > LONGEST_PAUSE_DAYS;

const isPaid = (drink) => paidFor(drink) > 0;

/** As `{ from, to, drinks }`, oldest first, and cut short where the range ends. */
function runsIn(days, currency, range) {
  const runs = [];
  let open = null;
  for (const [dayKey, drinks] of daysIn(days, range).sort(([a], [b]) => (a < b ? -1 : 1))) {
    const own = drinks.filter((drink) => drink.currency === currency);
    if (own.length > 0) {
      if (!open || isLongPause(open.to, dayKey)) {
        open = { from: dayKey, drinks: [] };
        runs.push(open);
      }
      open.to = dayKey;
      for (const drink of own) open.drinks.push(drink);
    }
    if (drinks.some(isPaid) && !own.some(isPaid)) open = null;
  }
  return runs;
}

/** Looks a `margin` of days beyond the range, and further only while a run may go on beyond that. */
function wholeRuns(days, currency, range, margin) {
  const [first, last] = [addDays(range.from, -margin), addDays(range.to, margin)];
  const runs = runsIn(days, currency, { from: first, to: last }).filter(
    ({ from, to }) => from <= range.to && to >= range.from,
  );
  const areWhole = runs.every(({ from, to }) => isLongPause(first, from) && isLongPause(to, last));
  return areWhole ? runs : wholeRuns(days, currency, range, 12 * margin);
}

/** The trips that touch a range, whole and newest first, each as its range and its currency's total. */
export const tripsTouching = (journal, currency, range) =>
  wholeRuns(journal.days, currency, range, 30)
    .map(({ from, to, drinks }) => ({ from, to, ...spendOn(drinks, journal).totals[0] }))
    .reverse();
