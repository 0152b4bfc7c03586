// Reads a time of day as people type it: 21:30, 21.30, 2130, 9:30 pm or 9pm.
import { clockText, hourOf } from '../time/timestamps';
import { plainText } from './parseNumber';

const TIME = /^(\d{1,2}?)(?:[:.,٫h ]?(\d{2}))?\s?(?:([ap])\.?\s?m?\.?)?$/i;

/** "09:30" for "21:30", and the reverse. */
export const otherHalfOfDay = (time) =>
  clockText(((hourOf(time) + 12) % 24) * 60 + Number(time.slice(3)));

/** Returns `{ value }` as "HH:mm", or `{ error }`. */
export function parseTime(typed) {
  const text = plainText(typed);
  const match = TIME.exec(text);
  if (!match) return { error: text ? 'Type a time such as 21:30 or 9:30 pm.' : 'Enter a time.' };

  const [hour, minute] = [Number(match[1]), Number(match[2] ?? 0)];
  const half = match[3]?.toLowerCase();
  if (minute > 59) return { error: 'Minutes run from 00 to 59.' };
  if (half && (hour < 1 || hour > 12)) return { error: 'With am or pm, hours run from 1 to 12.' };
  if (hour > 23) return { error: 'Hours run from 0 to 23.' };

  const hourOfDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return { value: clockText(hourOfDay * 60 + minute) };
}
