// The only reader of local time. Hermes keeps the old zone in `Date` until the app restarts, so the
// zone is asked of the phone at every reading and applied through Intl.
import { getCalendars } from 'expo-localization';
import { MINUTE_MS, timestampOf } from '../journal/time/timestamps';

const FIELDS = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hourCycle: 'h23',
};

const formatters = new Map();

function createFormatter(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-US', { ...FIELDS, timeZone });
  } catch {
    // Hermes on iOS refuses names that Apple leaves off its list, but knows the phone's own zone.
    return new Intl.DateTimeFormat('en-US', FIELDS);
  }
}

function offsetAt(instant) {
  const [{ timeZone }] = getCalendars();
  if (!formatters.has(timeZone)) formatters.set(timeZone, createFormatter(timeZone));
  const text = formatters.get(timeZone).format(instant);
  const [month, day, year, hour, minute] = text.match(/\d+/g).map(Number);
  const wall = Date.UTC(year, month - 1, day, hour, minute);
  return wall / MINUTE_MS - Math.floor(instant / MINUTE_MS);
}

export const clock = {
  offsetAt,
  now() {
    const instant = Date.now();
    return timestampOf(instant, offsetAt(instant));
  },
};
