// The weeks that Days lists under a month.
import { journalRange } from '../drinks/history';
import { addDays, earlierOf, monthOf, monthRange, weeksTouching } from '../time/calendar';
import { rangeFigures } from './rangeFigures';

/** The whole weeks that touch a month, newest first, each as its range and its figures. */
export function weeksOfMonth(journal, month, today) {
  const { from, to } = monthRange(month);
  const start = month === monthOf(today) ? earlierOf(from, addDays(today, -7)) : from;
  const firstDay = journalRange(journal.days, today).from;

  return weeksTouching({ from: start, to }, journal.settings.weekStart)
    .filter((week) => week.to >= firstDay)
    .map((week) => ({ ...week, ...rangeFigures(journal, week, today) }))
    .filter((week) => week.from <= today || week.count > 0)
    .reverse();
}
