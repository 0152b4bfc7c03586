// The storage keys. "Records" are what is stored: an object of the settings and lists under these keys.
import { CHUNK_COUNT } from '../limits';
import { DRINK, EXCHANGE_RATE, SETTINGS } from './checks';

export const DRINK_KEYS = Array.from({ length: CHUNK_COUNT }, (_, index) =>
  index === 0 ? 'drinks' : `drinks.${index + 1}`,
);

export const LIST_KEYS = ['rates', ...DRINK_KEYS];

export const KEYS = ['settings', ...LIST_KEYS];

export const recordTypeAt = (key) => ({ settings: SETTINGS, rates: EXCHANGE_RATE })[key] ?? DRINK;

const contentAt = (key) => ({ settings: 'settings', rates: 'exchange rates' })[key] ?? 'drinks';

/** What some keys hold, in the person's words. */
export const contentsOf = (keys) => [...new Set(keys.map(contentAt))].sort();

/** The first's settings if it has any, and each list of the first followed by the second's. */
export const joinRecords = (first, second) => ({
  settings: first.settings ?? second.settings,
  ...Object.fromEntries(LIST_KEYS.map((key) => [key, first[key].concat(second[key] ?? [])])),
});

export const allDrinks = (records) => DRINK_KEYS.flatMap((key) => records[key]);
