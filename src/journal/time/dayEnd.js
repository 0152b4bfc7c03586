// Which day a moment belongs to. A day ends at the hour `dayEndsAt` on the wall clock, so a night
// that runs past midnight can stay on the day when it began.
import { addDays } from './calendar';
import { hourOf, wallDay, wallTime } from './timestamps';

const NIGHT_ENDS_AT = 5;

/** `time` is "HH:mm". */
export const isBeforeHour = (time, hour) => hourOf(time) < hour;

export function dayOf(timestamp, dayEndsAt) {
  const date = wallDay(timestamp);
  return isBeforeHour(wallTime(timestamp), dayEndsAt) ? addDays(date, -1) : date;
}

/** The calendar date of a time on a day: one before the day's end is the next morning. */
export const dateOfTime = (dayKey, time, dayEndsAt) =>
  isBeforeHour(time, dayEndsAt) ? addDays(dayKey, 1) : dayKey;

/** Whether the day has ended while the night has not. */
export const isSmallHours = (now, dayEndsAt) =>
  isBeforeHour(wallTime(now), NIGHT_ENDS_AT) && !isBeforeHour(wallTime(now), dayEndsAt);
