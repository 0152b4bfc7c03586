// What any range of days comes to. Every count, spend, measure and quiet day on screen is from here.
import { daysIn } from '../drinks/dayIndex';
import { measuresOf } from '../drinks/measures';
import { spendOn } from '../money/spend';
import { daysApart } from '../time/calendar';

/** A day can only be called quiet once it is over. */
const finishedDaysIn = ({ from, to }, today) =>
  Math.max(0, Math.min(daysApart(from, today), daysApart(from, to) + 1));

/** The figures of several ranges together. The spend is divided by `divisor` before it is rounded. */
export function combinedFigures(journal, ranges, today, divisor) {
  const drinks = [];
  let [quietDays, mostInADay] = [0, 0];
  for (const range of ranges) {
    quietDays += finishedDaysIn(range, today);
    for (const [dayKey, ofDay] of daysIn(journal.days, range)) {
      for (const drink of ofDay) drinks.push(drink);
      if (dayKey < today) quietDays -= 1;
      mostInADay = Math.max(mostInADay, ofDay.length);
    }
  }
  const spend = spendOn(drinks, journal, divisor);
  return { count: drinks.length, ...measuresOf(drinks), spend, quietDays, mostInADay };
}

/** `{ count, volumeMl, ethanolMl, spend, quietDays, mostInADay }` for a `{ from, to }` of day keys. */
export const rangeFigures = (journal, range, today) => combinedFigures(journal, [range], today);
