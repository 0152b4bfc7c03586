// The three figures for the week so far.
import { daysIn, drinksOf } from '../drinks/dayIndex';
import { spendOn } from '../money/spend';
import { daysApart, weekRange } from '../time/calendar';

export function weekFigures(journal, today) {
  const range = weekRange(today, journal.settings.weekStart);
  const days = daysIn(journal.days, range);
  const drinks = drinksOf(days);
  // Today can only be called quiet once it is over.
  const pastDaysWithDrinks = days.filter(([dayKey]) => dayKey < today).length;
  return {
    count: drinks.length,
    spend: spendOn(drinks, journal),
    quietDays: daysApart(range.from, today) - pastDaysWithDrinks,
  };
}
