// The three periods of Spent: 'week', 'month', and 'year' for the last 365 days.
import { journalRange } from '../drinks/history';
import { addDays, last365Days, monthOf, monthRange, weekRange } from '../time/calendar';

/** The period around a day, with a day of the `previous` and the `next` one if the journal reaches them. */
export function periodAround(journal, period, dayKey, today) {
  if (period === 'year') return { range: last365Days(today), previous: null, next: null };
  const range =
    period === 'week' ? weekRange(dayKey, journal.settings.weekStart) : monthRange(monthOf(dayKey));
  const whole = journalRange(journal.days, today);
  return {
    range,
    previous: range.from > whole.from || range.from > today ? addDays(range.from, -1) : null,
    next: range.to < whole.to ? addDays(range.to, 1) : null,
  };
}
