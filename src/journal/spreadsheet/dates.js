// The day and the moment of a row's drinks.
import { DAY_END_HOUR } from '../limits';
import { memoize } from '../memoize';
import { addDays } from '../time/calendar';
import { dayOf, EVENING, isBeforeHour } from '../time/dayEnd';
import { DAY_MS, instantOf, timestampInZone, timestampLike, timestampOf } from '../time/timestamps';
import { BLANK, UNREADABLE, unreadableIn } from './cells';

const NO_DATE = { fault: 'no date' };
const FUTURE = { fault: 'a date in the future' };

/** The one order that the file's dates or their title show, if they do. */
function orderShownBy({ distinct, dateOrder }) {
  const days = distinct.filter((cell) => !cell.fault);
  const fitting = ['dayFirst', 'monthFirst'].filter((order) => days.every((cell) => cell[order]));
  return fitting.length === 1 ? fitting[0] : dateOrder;
}

/** If the order is open, the first date that reads both ways: its `text` and its two readings. */
export function dateOrderQuestion({ date }) {
  if (orderShownBy(date)) return undefined;
  const row = date.cells.findIndex(
    ({ dayFirst, monthFirst }) => dayFirst && monthFirst && dayFirst !== monthFirst,
  );
  return row < 0 ? undefined : { ...date.cells[row], text: date.texts[row].trim() };
}

/** A phone is slow to give an offset, so it is asked once a day, and again only if the clocks change. */
function zoneOf(clock) {
  const atStartOf = memoize((day) => clock.offsetAt(day * DAY_MS));

  function offsetAt(instant) {
    const day = Math.floor(instant / DAY_MS);
    const offset = atStartOf(day);
    return offset === atStartOf(day + 1) ? offset : clock.offsetAt(instant);
  }

  /** A timestamp with the offset that holds all through a date, if one does. */
  const steadyOn = memoize((date) => {
    const day = instantOf(date) / DAY_MS;
    const offset = atStartOf(day - 1);
    return offset === atStartOf(day + 2) && timestampOf(0, offset);
  });

  return {
    atInstant: (instant) => timestampOf(instant, offsetAt(instant)),
    atWallTime(date, time) {
      const steady = steadyOn(date);
      return steady ? timestampLike(date, time, steady) : timestampInZone(date, time, offsetAt);
    },
  };
}

/** Returns a function from a row to its `{ dayKey, loggedAt, hasTime }` or its `{ fault }`. */
export function whenIn(columns, answers, { settings: { dayEndsAt }, clock }) {
  const { date, time } = columns;
  const order = answers.dateOrder ?? orderShownBy(date);
  const zone = zoneOf(clock);
  const now = clock.now();
  const [today, nowInstant] = [dayOf(now, dayEndsAt), instantOf(now)];
  // Some programs write every date with a midnight that means nothing.
  const hasTimes =
    (!time && date.distinct.length < 2) || date.distinct.some((cell) => cell.time > '00:00');

  // A day depends only on the date and the hour, and is slow to work out in the small hours.
  const dayOfHour = memoize((hour) => dayOf(`${hour}:00`, dayEndsAt));
  const morningAfter = memoize((dayKey) => addDays(dayKey, 1));
  const dateOn = (dayKey, at, endHour) =>
    isBeforeHour(at, endHour) ? morningAfter(dayKey) : dayKey;

  /** Until the order is known it takes the earlier reading, so that no row is wrongly the future. */
  function dayIn({ dayFirst, monthFirst }) {
    if (!dayFirst || !monthFirst) return dayFirst ?? monthFirst;
    const isDayFirst = order ? order === 'dayFirst' : dayFirst < monthFirst;
    return isDayFirst ? dayFirst : monthFirst;
  }

  const asWritten = (cell) => `${dayIn(cell)}T${cell.time}:${cell.seconds}${cell.zone}`;

  function timestampIn(cell) {
    if (cell.zone === 'Z') return zone.atInstant(instantOf(asWritten(cell)));
    if (cell.zone) return asWritten(cell);
    return zone.atWallTime(dayIn(cell), cell.time).replace('00.000', cell.seconds);
  }

  /** The app's own file has each drink's very moment, which holds unless its day or time was edited. */
  function timestampOn(dayKey, at, exact = BLANK) {
    const holds =
      exact.zone &&
      exact.time === at &&
      (exact.dayFirst === dayKey || exact.dayFirst === dateOn(dayKey, at, DAY_END_HOUR.max));
    return holds ? asWritten(exact) : zone.atWallTime(dateOn(dayKey, at, dayEndsAt), at);
  }

  // Earlier days are over in every zone.
  const recently = addDays(today, -2);
  const timed = (dayKey, loggedAt) =>
    dayKey >= recently && instantOf(loggedAt) > nowInstant
      ? FUTURE
      : { dayKey, loggedAt, hasTime: true };

  /** Today's drinks are logged now if their usual time is still to come. */
  const untimed = memoize((dayKey) => {
    if (dayKey > today) return FUTURE;
    const usual = timestampOn(dayKey, EVENING);
    return { dayKey, loggedAt: instantOf(usual) > nowInstant ? now : usual, hasTime: false };
  });

  return (row) => {
    const cell = date.cells[row];
    if (cell === BLANK) return NO_DATE;
    if (cell.fault) return cell === UNREADABLE ? unreadableIn(date) : cell;
    if (cell.time && hasTimes) {
      const loggedAt = timestampIn(cell);
      return timed(dayOfHour(loggedAt.slice(0, 13)), loggedAt);
    }
    const [dayKey, at] = [dayIn(cell), time?.cells[row] ?? BLANK];
    if (at === BLANK) return untimed(dayKey);
    return at.fault
      ? unreadableIn(time)
      : timed(dayKey, timestampOn(dayKey, at.time, columns.loggedAt?.cells[row]));
  };
}
