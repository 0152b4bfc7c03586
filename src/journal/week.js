// The three figures for the week so far.
import { daysApart, weekRange } from './calendar';
import { daysIn, drinksOf } from './dayIndex';
import { spendOn } from './spend';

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
