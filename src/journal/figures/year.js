// A calendar year and its twelve months.
import { drinksOn } from '../drinks/dayIndex';
import { monthGrid, monthRange, monthsOfYear, yearOf, yearRange } from '../time/calendar';
import { averageWeek } from './averageWeek';
import { reachOf } from './periods';
import { rangeFigures } from './rangeFigures';

/**
 * A year's `total`, its `average` week, and the `previous` and `next` year if the journal reaches them.
 * Each of its `months` has its figures, and its days' `counts` in the rows of its calendar.
 */
export function yearFigures(journal, year, today) {
  const { days, settings } = journal;
  const reach = reachOf(days, today);
  const countOn = (dayKey) => dayKey && drinksOn(days, dayKey).length;
  return {
    total: rangeFigures(journal, yearRange(year), today),
    average: averageWeek(journal, yearRange(year), today),
    months: monthsOfYear(year).map((month) => ({
      month,
      ...rangeFigures(journal, monthRange(month), today),
      counts: monthGrid(month, settings.weekStart).map((week) => week.map(countOn)),
    })),
    previous: year > yearOf(reach.from) ? year - 1 : null,
    next: year < yearOf(reach.to) ? year + 1 : null,
  };
}
