// Reads a time of day as people type it: 21:30, 21.30, 2130, 9:30 pm or 9pm.
import { clockText } from '../time/timestamps';
import { plainText } from './parseNumber';

const TIME = /^(\d{1,2}?)(?:[:.,٫h ]?(\d{2}))?\s?(?:([ap])\.?\s?m?\.?)?$/;
const ON_A_DIAL = /^([1-9]|1[0-2])$/;

/**
 * Returns `{ value }` as "HH:mm", or `{ error }`. A `half` of 'am' or 'pm' settles an hour that could
 * be either. Without one, that hour is on the 24-hour clock.
 */
export function parseTime(typed, { half } = {}) {
  const text = plainText(typed).toLowerCase();
  const match = TIME.exec(text);
  if (!match) return { error: text ? 'Type a time such as 21:30 or 9:30 pm.' : 'Enter a time.' };

  const [hour, minute] = [Number(match[1]), Number(match[2] ?? 0)];
  const letter = match[3] ?? (ON_A_DIAL.test(match[1]) && half?.[0]);
  if (minute > 59) return { error: 'Minutes run from 00 to 59.' };
  if (letter && (hour < 1 || hour > 12)) return { error: 'With am or pm, hours run from 1 to 12.' };
  if (hour > 23) return { error: 'Hours run from 0 to 23.' };

  const hourOfDay = letter ? (hour % 12) + (letter === 'p' ? 12 : 0) : hour;
  return { value: clockText(hourOfDay * 60 + minute) };
}
