// The storage keys, and which part of the journal each one holds.
import { DRINK, faultIn, faultInList, RATE_RECORD, SETTINGS } from '../journal/records';
import { journalOf, PAGE_COUNT } from './pages';

const PAGE_KEYS = Array.from({ length: PAGE_COUNT }, (_, index) =>
  index === 0 ? 'drinks' : `drinks.${index + 1}`,
);

export const KEYS = ['settings', 'rates', ...PAGE_KEYS];

export const partAt = (journal, key) => journal[key] ?? journal.pages[PAGE_KEYS.indexOf(key)];

/** A journal from parts by key, in which an absent part is empty. */
export const journalFrom = (parts) =>
  journalOf({
    settings: parts.settings,
    rates: parts.rates,
    pages: PAGE_KEYS.map((key) => parts[key]),
  });

export function faultAt(key, part) {
  if (key === 'settings') return faultIn(part, SETTINGS);
  return faultInList(part, key === 'rates' ? RATE_RECORD : DRINK);
}
