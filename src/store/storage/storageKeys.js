// The storage keys, and which part of the journal each one holds.
import { DRINK, faultIn, faultInList, RATE_RECORD, SETTINGS } from '../../journal/records/records';
import { CHUNK_COUNT, journalOf } from './chunks';

const CHUNK_KEYS = Array.from({ length: CHUNK_COUNT }, (_, index) =>
  index === 0 ? 'drinks' : `drinks.${index + 1}`,
);

export const KEYS = ['settings', 'rates', ...CHUNK_KEYS];

export const partAt = (journal, key) => journal[key] ?? journal.chunks[CHUNK_KEYS.indexOf(key)];

/** A journal from parts by key, in which an absent part is empty. */
export const journalFrom = (parts) =>
  journalOf({
    settings: parts.settings,
    rates: parts.rates,
    chunks: CHUNK_KEYS.map((key) => parts[key]),
  });

export function faultAt(key, part) {
  if (key === 'settings') return faultIn(part, SETTINGS);
  return faultInList(part, key === 'rates' ? RATE_RECORD : DRINK);
}
