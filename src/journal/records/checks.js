// What makes each stored record valid. These are plain checks because they run on every drink at
// launch, where a schema library takes seconds on a long journal.
import { cleanName } from '../drinks/names';
import {
  ABV_PCT,
  DAY_END_HOUR,
  INTENTION,
  isWithin,
  PRICE_MAJOR,
  RATE,
  VOLUME_ML,
} from '../limits';
import { decimalsOf, isCurrencyCode } from '../money/currencies';
import { REGIONS } from '../settings/regions';
import { dateLabel } from '../time/dateLabels';
import { FORMAT_VERSION } from './formatVersion';
import { isObject } from './json';

// Days that are on the calendar. Date would roll 30 February over into March, and is slow to ask.
const LEAP_YEAR = String.raw`(?:\d\d(?!00)(?:[02468][048]|[13579][26])|(?:[02468][048]|[13579][26])00)`;
const MONTH_AND_DAY = String.raw`(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])|(?:0[13-9]|1[0-2])-(?:29|30)|(?:0[13578]|1[02])-31`;
const DAY = String.raw`(?:\d{4}-(?:${MONTH_AND_DAY})|${LEAP_YEAR}-02-29)`;
const CLOCK = String.raw`(?:[01]\d|2[0-3]):[0-5]\d`;
const DAY_KEY = new RegExp(`^${DAY}$`);
const TIMESTAMP = new RegExp(
  String.raw`^${DAY}T${CLOCK}(?::[0-5]\d(?:\.\d{1,9})?)?(?:Z|[+-]${CLOCK})$`,
);
const ID = /^[ -~]{1,64}$/;

const matches = (pattern) => (value) => typeof value === 'string' && pattern.test(value);
const isDayKey = matches(DAY_KEY);
const isTimestamp = matches(TIMESTAMP);
const isId = matches(ID);
const isName = (name) => typeof name === 'string' && name !== '' && name === cleanName(name);
const isBoolean = (value) => typeof value === 'boolean';
const isOneOf = (values) => (value) => values.includes(value);
const isNumberIn = (range) => (value) => typeof value === 'number' && isWithin(value, range);
const isWholeIn = (range, value) => Number.isInteger(value) && isWithin(value, range);
// Most prices are within the limit of any currency, and need no conversion.
const isPrice = (minor, currency) =>
  isWholeIn(PRICE_MAJOR, minor) ||
  (isCurrencyCode(currency) &&
    isWholeIn({ min: 0, max: PRICE_MAJOR.max * 10 ** decimalsOf(currency) }, minor));

/** Each field has the name that a person knows it by, and its test. */
const recordType = (describe, fields) => ({
  describe,
  fields: Object.entries(fields).map(([key, [name, isValid]]) => ({ key, name, isValid })),
});

export const DRINK = recordType(
  (drink) => (isDayKey(drink?.dayKey) ? `A drink on ${dateLabel(drink.dayKey)}` : 'A drink'),
  {
    id: ['identifier', isId],
    loggedAt: ['time', isTimestamp],
    dayKey: ['day', isDayKey],
    volumeMl: ['size', isNumberIn(VOLUME_ML)],
    abvPct: ['ABV', isNumberIn(ABV_PCT)],
    price: ['price', (price, drink) => isPrice(price, drink.currency)],
    currency: ['currency', isCurrencyCode],
    shared: ['mark for shared or paid', isBoolean],
    createdAt: ['time of entry', isTimestamp],
    name: ['name', (name) => name === undefined || isName(name)],
  },
);

export const EXCHANGE_RATE = recordType(() => 'An exchange rate', {
  currency: ['currency', isCurrencyCode],
  displayCurrency: ['currency', isCurrencyCode],
  perDisplayUnit: ['amount', isNumberIn(RATE)],
  updatedAt: ['date', isTimestamp],
});

const USUAL_DRINK = {
  volumeUnit: ['unit of volume', isOneOf(['ml', 'oz'])],
  alcoholMeasure: ['measure of alcohol', isOneOf(['units', 'standard'])],
  usualPriceMinor: ['usual price', (price, usual) => isPrice(price, usual.logCurrency)],
  logCurrency: ['currency', isCurrencyCode],
  defaultVolumeMl: ['usual size', isNumberIn(VOLUME_ML)],
  defaultAbvPct: ['usual ABV', isNumberIn(ABV_PCT)],
};

const isRegion = isOneOf(Object.keys(REGIONS));

/** For a record inside the settings, which must hold nothing that goes unchecked. */
const hasJust = (fields) => (record) =>
  isObject(record) &&
  Object.keys(record).length === Object.keys(fields).length &&
  Object.entries(fields).every(([key, [, isValid]]) => isValid(record[key], record));

const isUsualByRegion = (usuals) =>
  isObject(usuals) &&
  Object.keys(usuals).every(isRegion) &&
  Object.values(usuals).every(hasJust(USUAL_DRINK));

const isImport = hasJust({ idPrefix: ['identifier', isId], checksum: ['checksum', isId] });

export const SETTINGS = recordType(() => 'The setup', {
  formatVersion: ['version', (version) => version === FORMAT_VERSION],
  ageConfirmed: ['age confirmation', isBoolean],
  region: ['region', isRegion],
  ...USUAL_DRINK,
  displayCurrency: ['currency for totals', isCurrencyCode],
  weeklyIntention: ['weekly intention', (count) => count === null || isWholeIn(INTENTION, count)],
  weekStart: ['start of the week', isOneOf(['mon', 'sun'])],
  dayEndsAt: ['end of the day', (hour) => isWholeIn(DAY_END_HOUR, hour)],
  usualByRegion: ['usual drink of another region', isUsualByRegion],
  lastExportedAt: ['date of the last export', (time) => time === null || isTimestamp(time)],
  lastImport: ['note of the last import', (note) => note === null || isImport(note)],
});

/** The first check that a record fails, as a sentence for the person, or `null`. */
export function faultIn(record, { describe, fields }) {
  if (!isObject(record)) return `${describe()} is cut short or garbled.`;
  for (let index = 0; index < fields.length; index += 1) {
    const { key, name, isValid } = fields[index];
    if (!isValid(record[key], record)) return `${describe(record)} has no valid ${name}.`;
  }
  return null;
}

/** A record's own fields in their usual order. One that is so already is not copied. */
export function ownFields(record, { fields }) {
  const isTidy = Object.keys(record).every((key, index) => key === fields[index]?.key);
  if (isTidy) return record;
  return Object.fromEntries(
    fields.filter(({ key }) => key in record).map(({ key }) => [key, record[key]]),
  );
}

const isSame = (a, b) =>
  a === b ||
  (isObject(a) &&
    isObject(b) &&
    Object.keys({ ...a, ...b }).every((key) => isSame(a[key], b[key])));

/** The fields in which two records differ, by the names that a person knows. */
export const differingFields = (a, b, { fields }) =>
  fields.filter(({ key }) => !isSame(a[key], b[key])).map(({ name }) => name);
