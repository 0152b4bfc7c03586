// Reads the text of a date or a time, without deciding whether "3/4/2025" is in April or in March.
import moment from 'moment';
import { plainText } from '../forms/parseNumber';
import { parseTime } from '../forms/parseTime';
import { isWithin } from '../limits';
import { memoize } from '../memoize';
import { twoDigits } from '../time/timestamps';
import { BLANK, MAX_CELL_LENGTH, saysNothing, UNREADABLE } from './cells';

const NO_YEAR = { fault: 'no year' };
// Spreadsheets and databases write a year outside these for a date that is missing.
const YEARS = { min: 1901, max: 2999 };

const MONTHS = moment.months().map((month) => month.toLowerCase());
const FILLER = /\b(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|of|at)\b|(\d)(?:st|nd|rd|th)\b/g;
const UNIX_TIME = /^1\d{9}(?:\d{3})?$/;
const TIME_START = /[T ](?=\d\d?(?::\d\d|[.h]\d\d$|(?:\.\d\d)? ?[ap]\.?m))/i;
const TIME =
  /^(\d\d?(?:[:.h]\d\d)?)(?::([0-5]\d)(?:[.,](\d+))?)?\s*([ap]\.?m\.?)?\s*(z|utc|gmt)?(?:([+-](?:[01]\d|2[0-3])):?([0-5]\d)?)?$/i;

const monthOf = (part) =>
  part.length < 3 ? Number(part) : MONTHS.findIndex((month) => month.startsWith(part)) + 1;

function dayKeyOf(yearPart, monthPart, dayPart) {
  const year = Number(
    yearPart.length === 2 ? (yearPart < '70' ? '20' : '19') + yearPart : yearPart,
  );
  const [month, day] = [monthOf(monthPart), Number(dayPart)];
  const isOnCalendar =
    day <= 31 && new Date(Date.UTC(year, month - 1, day)).getUTCMonth() === month - 1;
  return isOnCalendar && isWithin(year, YEARS)
    ? `${year}-${twoDigits(month)}-${twoDigits(day)}`
    : undefined;
}

/** The day key if the day is written first, and if the month is. Either may be no day at all. */
function readingsOf([first, second, third]) {
  const readings = {
    dayFirst: dayKeyOf(third, second, first),
    monthFirst: dayKeyOf(third, first, second),
  };
  if (/^\d\d?,\d\d?$/.test(`${first},${second}`)) return readings;
  const dayKey = readings.dayFirst ?? readings.monthFirst;
  return { dayFirst: dayKey, monthFirst: dayKey };
}

function readDay(text) {
  const parts =
    /^(\d{4})-?(\d\d)-?(\d\d)$/.exec(text)?.slice(1) ??
    text
      .toLowerCase()
      .replace(FILLER, '$1')
      .match(/\d+|[a-zà-ÿ]+/g) ??
    [];
  if (parts.length === 2 && /^\D*\d\d?(?:\D+\d\d?)?\D*$/.test(text)) return NO_YEAR;
  if (parts.length !== 3) return UNREADABLE;
  const yearFirst = parts[0].length === 4 && dayKeyOf(...parts);
  const day = yearFirst ? { dayFirst: yearFirst, monthFirst: yearFirst } : readingsOf(parts);
  return day.dayFirst || day.monthFirst ? day : UNREADABLE;
}

/** `{ time }` as "HH:mm". A spreadsheet adds seconds to a time that was typed without them. */
export function readTime(text) {
  if (saysNothing(text)) return BLANK;
  const time =
    text.length <= MAX_CELL_LENGTH && parseTime(text.replace(/(:\d\d):[\d.]+/, '$1')).value;
  return time ? { time } : UNREADABLE;
}

/**
 * A reader of dates, which gives `{ dayFirst, monthFirst }` and, if a time follows the date, its `time`,
 * its `seconds` and any `zone` ("Z" or "+07:00"). No two timestamps are alike, so it caches their halves.
 */
export function createDateReader() {
  const [dayIn, timeIn] = [memoize(readDay), memoize(readTime)];
  return (cell) => {
    if (cell.length > MAX_CELL_LENGTH) return UNREADABLE;
    const text = UNIX_TIME.test(cell)
      ? new Date(Number(cell.padEnd(13, '0'))).toISOString()
      : plainText(cell);
    const split = text.search(TIME_START);
    if (split < 0) return saysNothing(text) ? BLANK : dayIn(text);

    const day = dayIn(text.slice(0, split));
    const match = TIME.exec(text.slice(split + 1));
    if (day.fault || !match) return day.fault ? day : UNREADABLE;
    const [, clock, second = '00', fraction = '', half = '', utc, hours, minutes = '00'] = match;
    const { time } = timeIn(clock + half);
    if (!time) return UNREADABLE;
    return {
      dayFirst: day.dayFirst,
      monthFirst: day.monthFirst,
      time,
      seconds: `${second}.${fraction}000`.slice(0, 6),
      zone: hours ? `${hours}:${minutes}` : utc && 'Z',
    };
  };
}

export const isDated = (cell) => cell !== BLANK && !cell.fault;
