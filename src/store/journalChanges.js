// The journal in memory, and the changes to its drinks. It is the records by storage key, with `days` to
// index the drinks by date, and the `bytes` that each key's drinks take.
import { indexDrinks, NO_DAYS, reindexDrinks } from '../journal/drinks/dayIndex';
import { UserError } from '../journal/errors';
import { grouped } from '../journal/format';
import { CHUNK_BYTES, CHUNK_SIZE, MAX_DRINKS, MAX_RATES } from '../journal/limits';
import { DRINK_KEYS } from '../journal/records/storageKeys';

const USUAL_DRINK_BYTES = 230;

/** What drinks add to their key's text, in UTF-8. Only a name can hold anything but ASCII. */
function bytesOf(drinks, text = JSON.stringify(drinks)) {
  if (drinks.length === 0) return 0;
  const names = drinks.map((drink) => drink.name).join('');
  return text.length - 1 - names.length + new TextEncoder().encode(names).length;
}

/** The keys' `texts`, where they are at hand, save serialising the records to measure them. */
export const journalOf = (records, texts = {}) => ({
  ...records,
  days: DRINK_KEYS.reduce((days, key) => indexDrinks(days, records[key]), NO_DAYS),
  bytes: Object.fromEntries(DRINK_KEYS.map((key) => [key, bytesOf(records[key], texts[key])])),
});

export const isSetUp = (journal) => Boolean(journal?.settings?.ageConfirmed);

const noRoom = (most) =>
  new UserError(`There is no room for that: a journal holds at most ${most}.`);

const noRoomForDrinks = () => noRoom(`${grouped(MAX_DRINKS)} drinks, or fewer with long names`);

export const keyWithRoom = (journal, count, bytes = count * USUAL_DRINK_BYTES) =>
  DRINK_KEYS.find(
    (key) => journal[key].length + count <= CHUNK_SIZE && journal.bytes[key] + bytes <= CHUNK_BYTES,
  );

export const withDrinksAt = (journal, key, drinks, bytes = bytesOf(drinks)) => ({
  ...journal,
  [key]: journal[key].concat(drinks),
  days: indexDrinks(journal.days, drinks),
  bytes: { ...journal.bytes, [key]: journal.bytes[key] + bytes },
});

/** The drinks go to one key together, so that they are saved all or none. */
export function withDrinks(journal, drinks) {
  const bytes = bytesOf(drinks);
  const key = keyWithRoom(journal, drinks.length, bytes);
  if (!key) throw noRoomForDrinks();
  return withDrinksAt(journal, key, drinks, bytes);
}

/** As many of some drinks, from the first on, as a key has room for. */
export function shareFor(journal, key, drinks) {
  const share = drinks.slice(0, Math.max(0, CHUNK_SIZE - journal[key].length));
  let bytes = journal.bytes[key] + bytesOf(share);
  while (bytes > CHUNK_BYTES && share.length > 0) bytes -= bytesOf([share.pop()]);
  return share;
}

/** Shares many drinks out among the keys with room, as `[key, drinks]`. */
export function placesFor(journal, drinks) {
  let placed = 0;
  const places = DRINK_KEYS.map((key) => {
    const share = shareFor(journal, key, drinks.slice(placed));
    placed += share.length;
    return [key, share];
  });
  if (placed < drinks.length) throw noRoomForDrinks();
  return places.filter(([, share]) => share.length > 0);
}

/** Passes each drink of a key through `change`, which returns it, another in its place, or `null`. */
export function withDrinksChangedAt(journal, key, change) {
  const [drinks, replacements] = [[], new Map()];
  for (const drink of journal[key]) {
    const next = change(drink);
    if (next !== drink) replacements.set(drink, next);
    if (next) drinks.push(next);
  }
  if (replacements.size === 0) return journal;

  const growth =
    bytesOf([...replacements.values()].filter(Boolean)) - bytesOf([...replacements.keys()]);
  const bytes = { ...journal.bytes, [key]: journal.bytes[key] + growth };
  if (growth > 0 && bytes[key] > CHUNK_BYTES) {
    throw new UserError(
      'There is no room for that: shorten the names of some drinks entered around then.',
    );
  }
  return { ...journal, [key]: drinks, days: reindexDrinks(journal.days, replacements), bytes };
}

/** It searches newest first, for Undo's sake. */
export function withoutDrink(journal, id) {
  const isIt = (drink) => drink.id === id;
  const key = DRINK_KEYS.findLast((each) => journal[each].findLast(isIt));
  return key ? withDrinksChangedAt(journal, key, (drink) => (isIt(drink) ? null : drink)) : journal;
}

export function withRates(journal, rates) {
  if (rates.length > MAX_RATES) throw noRoom(`${grouped(MAX_RATES)} exchange rates`);
  return { ...journal, rates };
}
