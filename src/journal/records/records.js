// The shape of each stored record. These are plain checks because they run on every drink at
// launch, where a schema library takes seconds on a long journal.
import { isCurrencyCode } from '../money/currencies';
import { REGIONS } from '../settings/regions';

const DAY = String.raw`\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])`;
const CLOCK = String.raw`(?:[01]\d|2[0-3]):[0-5]\d`;
const DAY_KEY = new RegExp(`^${DAY}$`);
const STAMP = new RegExp(
  String.raw`^${DAY}T${CLOCK}(?::[0-5]\d(?:\.\d{1,9})?)?(?:Z|[+-]${CLOCK})$`,
);

/** Date rolls 30 February over into March. Only the last days of a month need asking about. */
function isOnCalendar(text) {
  if (text[8] < '2' || (text[8] === '2' && text[9] < '9')) return true;
  return new Date(text.slice(0, 10)).getUTCDate() === Number(text.slice(8, 10));
}

const isDated = (pattern) => (value) =>
  typeof value === 'string' && pattern.test(value) && isOnCalendar(value);

const kind = (expected, test) => ({ expected, test });
const oneOf = (...values) => kind(`one of ${values.join(', ')}`, (value) => values.includes(value));

const TEXT = kind('text', (value) => typeof value === 'string');
const NUMBER = kind('a number', Number.isFinite);
const BOOLEAN = kind('true or false', (value) => typeof value === 'boolean');
const CURRENCY = kind('a 3-letter currency code', isCurrencyCode);
const MINOR_UNITS = kind('a whole number from 0', (value) => Number.isInteger(value) && value >= 0);
const DATE = kind('a date as YYYY-MM-DD', isDated(DAY_KEY));
export const TIME = kind('an ISO time with its offset', isDated(STAMP));

const shape = (kinds) => Object.entries(kinds).map(([field, rest]) => ({ field, ...rest }));

export const DRINK = shape({
  id: TEXT,
  loggedAt: TIME,
  dayKey: DATE,
  volumeMl: NUMBER,
  abvPct: NUMBER,
  price: MINOR_UNITS,
  currency: CURRENCY,
  shared: BOOLEAN,
  createdAt: TIME,
});

export const SETTINGS = shape({
  ageConfirmed: BOOLEAN,
  region: oneOf(...Object.keys(REGIONS)),
  volumeUnit: oneOf('ml', 'oz'),
  alcoholMeasure: oneOf('units', 'standard'),
  usualPriceMinor: MINOR_UNITS,
  logCurrency: CURRENCY,
  displayCurrency: CURRENCY,
  defaultVolumeMl: NUMBER,
  defaultAbvPct: NUMBER,
  weeklyIntention: kind(
    'a whole number or null',
    (value) => value === null || Number.isInteger(value),
  ),
  weekStart: oneOf('mon', 'sun'),
});

export const RATE_RECORD = shape({
  currency: CURRENCY,
  displayCurrency: CURRENCY,
  perDisplayUnit: kind('a number above 0', (value) => Number.isFinite(value) && value > 0),
  updatedAt: TIME,
});

export const isObject = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** The first of the `{ field, expected, test }` checks that a record fails, in words, or `null`. */
export function faultIn(record, checks) {
  if (!isObject(record)) return 'it is not a record';
  for (let index = 0; index < checks.length; index += 1) {
    const { field, expected, test } = checks[index];
    if (!test(record[field], record)) return `${field} should be ${expected}`;
  }
  return null;
}

export function faultInList(records, checks) {
  if (!Array.isArray(records)) return 'it is not a list';
  const index = records.findIndex((record) => faultIn(record, checks));
  return index < 0 ? null : `in entry ${index + 1}, ${faultIn(records[index], checks)}`;
}
