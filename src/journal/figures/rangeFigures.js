// What any range of days comes to. Every count, spend, measure and quiet day on screen is from here.
import { daysIn } from '../drinks/dayIndex';
import { measuresOf } from '../drinks/measures';
import { spendOn } from '../money/spend';
import { daysApart } from '../time/calendar';

/** A day can only be called quiet once it is over. */
function quietDaysIn(range, days, today) {
  const finished = Math.min(daysApart(range.from, today), daysApart(range.from, range.to) + 1);
  return Math.max(0, finished) - days.filter(([dayKey]) => dayKey < today).length;
}

/** `{ count, volumeMl, ethanolMl, spend, quietDays, mostInADay }` for a `{ from, to }` of day keys. */
export function rangeFigures(journal, range, today) {
  const days = daysIn(journal.days, range);
  const drinks = days.flatMap(([, ofDay]) => ofDay);
  return {
    count: drinks.length,
    ...measuresOf(drinks),
    spend: spendOn(drinks, journal),
    quietDays: quietDaysIn(range, days, today),
    mostInADay: days.reduce((most, [, ofDay]) => Math.max(most, ofDay.length), 0),
  };
}
