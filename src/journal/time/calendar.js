// Arithmetic on day keys (YYYY-MM-DD) and month keys (YYYY-MM). It runs in UTC, where no day is
// longer than another. A range is `{ from, to }`, both days included.
import moment from 'moment';
import { DAY_MS, twoDigits } from './timestamps';

const FIRST_WEEKDAY = { sun: 0, mon: 1 };

// A day key is an ISO date. Date reads and writes those far faster than moment's format strings do.
export const dateOf = (dayKey) => moment.utc(Date.parse(dayKey));
const keyOf = (date) => date.toISOString().slice(0, 10);

export const addDays = (dayKey, days) => keyOf(dateOf(dayKey).add(days, 'days'));

// Every tap asks this, and so does each day of a trip, so it makes no moment.
export const daysApart = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** The date of an instant at the offset that a timestamp carries. */
export const dayAt = (instant, timestamp) =>
  moment.utc(instant).utcOffset(timestamp).format('YYYY-MM-DD');

export const earlierOf = (a, b) => (a < b ? a : b);

export const laterOf = (a, b) => (a > b ? a : b);

export const isInRange = (dayKey, { from, to }) => dayKey >= from && dayKey <= to;

export function eachDay({ from, to }) {
  return Array.from({ length: daysApart(from, to) + 1 }, (_, index) => addDays(from, index));
}

export const monthOf = (dayKey) => dayKey.slice(0, 7);

export const addMonths = (month, months) =>
  monthOf(keyOf(dateOf(`${month}-01`).add(months, 'months')));

const placeInWeek = (dayKey, weekStart) =>
  (dateOf(dayKey).day() - FIRST_WEEKDAY[weekStart] + 7) % 7;

export function weekRange(dayKey, weekStart) {
  const from = addDays(dayKey, -placeInWeek(dayKey, weekStart));
  return { from, to: addDays(from, 6) };
}

export const dayRange = (dayKey) => ({ from: dayKey, to: dayKey });

export const monthRange = (month) => ({
  from: `${month}-01`,
  to: `${month}-${dateOf(`${month}-01`).daysInMonth()}`,
});

export const yearOf = (dayOrMonth) => Number(dayOrMonth.slice(0, 4));

const monthKey = (year, month) => `${String(year).padStart(4, '0')}-${twoDigits(month)}`;

export const yearRange = (year) => ({
  from: `${monthKey(year, 1)}-01`,
  to: `${monthKey(year, 12)}-31`,
});

export const monthsOfYear = (year) =>
  Array.from({ length: 12 }, (_, index) => monthKey(year, index + 1));

/** The months that a range touches. */
export function eachMonth({ from, to }) {
  const [first, last] = [from, to].map((day) => 12 * yearOf(day) + Number(day.slice(5, 7)) - 1);
  return Array.from({ length: last - first + 1 }, (_, index) =>
    monthKey(Math.floor((first + index) / 12), ((first + index) % 12) + 1),
  );
}

export const last365Days = (today) => ({ from: addDays(today, -364), to: today });

/** The weeks that a range touches, with the first and last cut to fit it. */
export function eachWeek({ from, to }, weekStart) {
  const [lead, last] = [placeInWeek(from, weekStart), daysApart(from, to)];
  return Array.from({ length: Math.floor((lead + last) / 7) + 1 }, (_, week) => ({
    from: addDays(from, Math.max(0, 7 * week - lead)),
    to: addDays(from, Math.min(last, 7 * week - lead + 6)),
  }));
}

/** The same weeks, whole. */
export const weeksTouching = (range, weekStart) =>
  eachWeek(range, weekStart).map((week) =>
    daysApart(week.from, week.to) < 6 ? weekRange(week.from, weekStart) : week,
  );

/** A month as rows of seven day keys, with `null` where a cell belongs to another month. */
export function monthGrid(month, weekStart) {
  const length = dateOf(`${month}-01`).daysInMonth();
  const days = Array.from({ length }, (_, index) => `${month}-${twoDigits(index + 1)}`);
  const cells = [...Array(placeInWeek(days[0], weekStart)).fill(null), ...days];
  return Array.from({ length: Math.ceil(cells.length / 7) }, (_, row) =>
    Array.from({ length: 7 }, (__, column) => cells[row * 7 + column] ?? null),
  );
}

export const weekdayNames = (weekStart) =>
  Array.from({ length: 7 }, (_, index) => moment.weekdays((FIRST_WEEKDAY[weekStart] + index) % 7));
