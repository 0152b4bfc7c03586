// The time in a drink form: its text, the am or pm beside it, and the moment that they stand for.
import { string } from 'yup';
import { DAY_END_HOUR } from '../limits';
import { addDays } from '../time/calendar';
import { dayLabel } from '../time/dateLabels';
import { dateOfTime, isBeforeHour } from '../time/dayEnd';
import {
  isFuture,
  isInZone,
  timestampInZone,
  timestampLike,
  twelveHour,
  wallDay,
  wallTime,
} from '../time/timestamps';
import { parsedBy } from './fields';
import { parseTime } from './parseTime';

/** The values that show an "HH:mm". Only a 12-hour phone has a `half`. */
export const timeValues = (time, { uses24HourClock }) =>
  uses24HourClock ? { time, half: null } : twelveHour(time);

/** The same values in their plain form: "21:30" beside am is "9:30" beside pm. */
export function plainTwelveHour({ time, half }) {
  const { value } = parseTime(time, { half });
  return value ? twelveHour(value) : { time, half };
}

export function withOtherHalf(values) {
  const { time, half } = plainTwelveHour(values);
  return { time, half: half === 'am' ? 'pm' : 'am' };
}

/** Whether one text is the other with a key more in its hour. */
function isHourKeystroke(...texts) {
  const [shorter, longer] = texts.sort((a, b) => a.length - b.length);
  return [longer.slice(1), longer[0] + longer.slice(2)].includes(shorter);
}

/**
 * A time that names its half of the day hands it on to the next one typed, unless it was only passed
 * through: "13" on the way to "130", or "0:30" between "10:30" and "9:30".
 */
export function followTime(values, changes) {
  if (!values.half || !('time' in changes)) return changes;
  const isPassing = values.time.trim().length <= 2 || isHourKeystroke(values.time, changes.time);
  return isPassing ? changes : { half: plainTwelveHour(values).half, ...changes };
}

export const addedAt = ({ dayKey, time }, { dayEndsAt }, clock) =>
  timestampInZone(dateOfTime(dayKey, time, dayEndsAt), time, clock.offsetAt);

export function editedAt(drink, { dayKey, time }, { dayEndsAt }, clock) {
  const { loggedAt } = drink;
  const [ownDate, ownTime] = [wallDay(loggedAt), wallTime(loggedAt)];
  if (dayKey === drink.dayKey && time === ownTime) return loggedAt;

  // The small hours can belong to their own date or to the evening before, whenever the day ends now.
  const isSameNight =
    [time, ownTime].every((each) => isBeforeHour(each, DAY_END_HOUR.max)) &&
    [dayKey, addDays(dayKey, 1)].includes(ownDate);
  const date = isSameNight ? ownDate : dateOfTime(dayKey, time, dayEndsAt);
  const inZone = timestampInZone(date, time, clock.offsetAt);
  if (date !== ownDate) return inZone;
  if (time === ownTime) return loggedAt;

  // Once the clocks have gone forward, the morning's offset makes the last hour seem still to come.
  const atOwnOffset = timestampLike(date, time, loggedAt);
  const isOutdated = isInZone(loggedAt, clock.offsetAt) && isFuture(atOwnOffset, clock.now());
  return isOutdated ? inZone : atOwnOffset;
}

function futureText(loggedAt, dayKey, format) {
  if (wallDay(loggedAt) === dayKey) return 'That time is in the future.';
  const dayBefore = dayLabel(addDays(dayKey, -1), dayKey);
  return `That is tonight, in the future. Last night's ${format.time(loggedAt)} is on ${dayBefore}.`;
}

/** As the timestamp that `loggedAtOf({ dayKey, time })` makes. The `kept` one is never refused. */
export const timeField = (loggedAtOf, { clock, format, kept }) =>
  string().when(['dayKey', 'half'], ([dayKey, half]) =>
    parsedBy(string(), (text) => {
      const { value: time, error } = parseTime(text, { half });
      if (error) return { error };
      const value = loggedAtOf({ dayKey, time });
      const isRefused = value !== kept && isFuture(value, clock.now());
      return isRefused ? { error: futureText(value, dayKey, format) } : { value };
    }),
  );
