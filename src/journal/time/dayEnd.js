// Which day a moment belongs to. A day ends at the hour `dayEndsAt` on the wall clock, so a night
// that runs past midnight can stay on the day when it began.
import { addDays } from './calendar';
import { hourOf, wallDay, wallTime } from './timestamps';

/** The time of a past drink for which none is given. */
export const EVENING = '21:00';
const NOON = 12;

/** `time` is "HH:mm". */
export const isBeforeHour = (time, hour) => hourOf(time) < hour;

export function dayOf(timestamp, dayEndsAt) {
  const date = wallDay(timestamp);
  return isBeforeHour(wallTime(timestamp), dayEndsAt) ? addDays(date, -1) : date;
}

/** The calendar date of a time on a day: one before the day's end is the next morning. */
export const dateOfTime = (dayKey, time, dayEndsAt) =>
  isBeforeHour(time, dayEndsAt) ? addDays(dayKey, 1) : dayKey;

/** From the end of a day until noon, that day. Otherwise `null`. */
export const dayJustEnded = (now, today) =>
  wallDay(now) === today && isBeforeHour(wallTime(now), NOON) ? addDays(today, -1) : null;
