// Timestamps: ISO times that carry their UTC offset, so their text is the wall time where they were made.
// An instant is milliseconds since 1970, and an offset is minutes east of UTC.
import moment from 'moment';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const twoDigits = (number) => String(number).padStart(2, '0');

/** 1290 minutes is "21:30". */
export const clockText = (minutes) =>
  `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;

/** "21:30" is 21. */
export const hourOf = (time) => Number(time.slice(0, 2));

/** "21:30" is "9:30" and "pm". */
export function twelveHour(time) {
  const hour = hourOf(time);
  return { time: `${hour % 12 || 12}${time.slice(2)}`, half: hour < 12 ? 'am' : 'pm' };
}

export function timestampOf(instant, offset) {
  const wall = new Date(instant + offset * MINUTE_MS).toISOString().slice(0, -1);
  return `${wall}${offset < 0 ? '-' : '+'}${clockText(Math.abs(offset))}`;
}

export const instantOf = (timestamp) => Date.parse(timestamp);

export const wallDay = (timestamp) => timestamp.slice(0, 10);

export const wallMinute = (timestamp) => timestamp.slice(0, 16);

export const wallTime = (timestamp) => timestamp.slice(11, 16);

/**
 * The timestamp for a wall time in the zone that `offsetAt(instant)` describes. A time that a clock
 * change repeats is the first of the two, and one that it skips moves forward.
 */
export function timestampInZone(dayKey, time, offsetAt) {
  const wall = instantOf(`${dayKey}T${time}:00Z`);
  const offsets = [offsetAt(wall - DAY_MS), offsetAt(wall + DAY_MS)];
  const offset = offsets.find((each) => offsetAt(wall - each * MINUTE_MS) === each) ?? offsets[0];
  const instant = wall - offset * MINUTE_MS;
  return timestampOf(instant, offsetAt(instant));
}

/** Whether a timestamp has the offset that the zone had at that instant. */
export function isInZone(timestamp, offsetAt) {
  const instant = instantOf(timestamp);
  return wallMinute(timestampOf(instant, offsetAt(instant))) === wallMinute(timestamp);
}

/** The timestamp for a wall time at the same offset as another timestamp. */
export const timestampLike = (dayKey, time, other) =>
  `${dayKey}T${time}:00.000${other.endsWith('Z') ? 'Z' : other.slice(-6)}`;

export const isFuture = (timestamp, now) =>
  moment.utc(instantOf(timestamp)).isAfter(instantOf(now));
