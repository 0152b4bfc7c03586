// Day keys in English words.
import { dateOf, daysApart, monthOf, yearOf } from './calendar';

const isSameYear = (a, b) => yearOf(a) === yearOf(b);

/** "Friday 8 January", with the year when it is not today's. */
export const dayLabel = (dayKey, today) =>
  dateOf(dayKey).format(isSameYear(dayKey, today) ? 'dddd D MMMM' : 'dddd D MMMM YYYY');

/** "Fri 8 Jan", likewise. */
export const shortDayLabel = (dayKey, today) =>
  dateOf(dayKey).format(isSameYear(dayKey, today) ? 'ddd D MMM' : 'ddd D MMM YYYY');

export const dateLabel = (dayKey) => dateOf(dayKey).format('D MMM YYYY');

export const monthLabel = (month) => dateOf(`${month}-01`).format('MMMM YYYY');

export const shortMonthLabel = (month) => dateOf(`${month}-01`).format('MMM');

export const weekdayLabel = (dayKey) => dateOf(dayKey).format('ddd');

/** "4–10 Jan" or "28 Dec – 3 Jan", with a year unless it is plainly today's. */
export function rangeLabel({ from, to }, today) {
  const needsBothYears = !isSameYear(from, to) && daysApart(from, to) > 31;
  if (needsBothYears) return `${dateLabel(from)} – ${dateLabel(to)}`;
  const end = isSameYear(to, today) ? dateOf(to).format('D MMM') : dateLabel(to);
  if (from === to) return end;
  if (monthOf(from) === monthOf(to)) return `${dateOf(from).format('D')}–${end}`;
  return `${dateOf(from).format('D MMM')} – ${end}`;
}
