// The journal in memory, and the changes to its drinks. It is its records by storage key, with `days`
// to index the drinks by date, and the `unloadedKeys` that could not be read and must not be written.
import { indexDrinks, NO_DAYS, reindexDrinks } from '../journal/drinks/dayIndex';
import { UserError } from '../journal/errors';
import { grouped } from '../journal/format';
import { CHUNK_SIZE, MAX_DRINKS, MAX_RATES } from '../journal/limits';
import { DRINK_KEYS } from '../journal/records/storageKeys';

export const journalOf = (records, unloadedKeys = []) => ({
  ...records,
  unloadedKeys,
  days: DRINK_KEYS.reduce((days, key) => indexDrinks(days, records[key]), NO_DAYS),
});

export const isSetUp = (journal) => Boolean(journal?.settings?.ageConfirmed);

const noRoom = (most, things) =>
  new UserError(`There is no room for that: a journal holds at most ${grouped(most)} ${things}.`);

const roomAt = (journal, key) =>
  journal.unloadedKeys.includes(key) ? 0 : Math.max(0, CHUNK_SIZE - journal[key].length);

export const keyWithRoom = (journal, count) =>
  DRINK_KEYS.find((key) => roomAt(journal, key) >= count);

export const withDrinksAt = (journal, key, drinks) => ({
  ...journal,
  [key]: journal[key].concat(drinks),
  days: indexDrinks(journal.days, drinks),
});

/** The drinks go to one key together, so that they are saved all or none. */
export function withDrinks(journal, drinks) {
  const key = keyWithRoom(journal, drinks.length);
  if (!key) throw noRoom(MAX_DRINKS, 'drinks');
  return withDrinksAt(journal, key, drinks);
}

/** Shares many drinks out among the keys with room, as `[key, drinks]`. */
export function placesFor(journal, drinks) {
  let placed = 0;
  const places = DRINK_KEYS.map((key) => {
    const share = drinks.slice(placed, placed + roomAt(journal, key));
    placed += share.length;
    return [key, share];
  });
  if (placed < drinks.length) throw noRoom(MAX_DRINKS, 'drinks');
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
  return { ...journal, [key]: drinks, days: reindexDrinks(journal.days, replacements) };
}

/** It searches newest first, for Undo's sake. */
export function withDrinkChanged(journal, id, change) {
  for (const key of [...DRINK_KEYS].reverse()) {
    const drink = journal[key].findLast((each) => each.id === id);
    if (drink)
      return withDrinksChangedAt(journal, key, (each) => (each === drink ? change(each) : each));
  }
  return journal;
}

export const withoutDrink = (journal, id) => withDrinkChanged(journal, id, () => null);

export function withRates(journal, rates) {
  if (rates.length > MAX_RATES) throw noRoom(MAX_RATES, 'exchange rates');
  return { ...journal, rates };
}
