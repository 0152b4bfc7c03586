// Day keys in English words.
import { dateOf, monthOf } from './calendar';

const isSameYear = (a, b) => a.slice(0, 4) === b.slice(0, 4);

/** "Friday 8 January", with the year when it is not today's. */
export const dayLabel = (dayKey, today) =>
  dateOf(dayKey).format(isSameYear(dayKey, today) ? 'dddd D MMMM' : 'dddd D MMMM YYYY');

export const dateLabel = (dayKey) => dateOf(dayKey).format('D MMM YYYY');

export const monthLabel = (month) => dateOf(`${month}-01`).format('MMMM YYYY');

/** "8 Jan", "4–10 Jan", "28 Sep – 4 Oct" or "9 Jan 2026 – 8 Jan 2027". */
export function rangeLabel({ from, to }) {
  if (!isSameYear(from, to)) return `${dateLabel(from)} – ${dateLabel(to)}`;
  const end = dateOf(to).format('D MMM');
  if (from === to) return end;
  if (monthOf(from) === monthOf(to)) return `${dateOf(from).format('D')}–${end}`;
  return `${dateOf(from).format('D MMM')} – ${end}`;
}
