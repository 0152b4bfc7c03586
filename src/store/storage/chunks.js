// The journal in memory, `{ settings, rates, chunks, days }`, and the changes to its drinks.
// Android cannot read a stored value over about 2 MB, so drinks are kept in chunks, one to a key.
// `days` indexes the same drinks by date.
import { indexDrinks, NO_DAYS, unindexDrink } from '../../journal/drinks/dayIndex';
import { UserError } from '../../journal/errors';

export const CHUNK_COUNT = 20;
const CHUNK_SIZE = 5000;

export const journalOf = ({ settings = null, rates = [], chunks = [] }) => ({
  settings,
  rates,
  chunks: Array.from({ length: CHUNK_COUNT }, (_, index) => chunks[index] ?? []),
  days: chunks.reduce((days, chunk) => indexDrinks(days, chunk ?? []), NO_DAYS),
});

export const recordsOf = ({ settings, rates, chunks }) => ({
  settings,
  rates,
  drinks: chunks.flat(),
});

/** Shares new drinks out among the chunks with room, as `[chunk index, drinks]`, first chunks first. */
export function placesFor({ chunks }, drinks) {
  const places = [];
  let placed = 0;
  chunks.forEach((chunk, index) => {
    const room = Math.min(CHUNK_SIZE - chunk.length, drinks.length - placed);
    if (room <= 0) return;
    places.push([index, drinks.slice(placed, placed + room)]);
    placed += room;
  });
  if (placed < drinks.length) {
    throw new UserError('There is no room for that: a journal holds at most 100,000 drinks.');
  }
  return places;
}

const withChunk = (journal, index, chunk, days) => ({
  ...journal,
  chunks: journal.chunks.map((each, at) => (at === index ? chunk : each)),
  days,
});

export const withPlaced = (journal, [index, drinks]) =>
  withChunk(
    journal,
    index,
    journal.chunks[index].concat(drinks),
    indexDrinks(journal.days, drinks),
  );

export const withDrink = (journal, drink) => withPlaced(journal, placesFor(journal, [drink])[0]);

/** Puts the drinks that `replace` returns where one was. It searches newest first, for Undo's sake. */
export function withDrinkReplaced(journal, id, replace) {
  for (let index = CHUNK_COUNT - 1; index >= 0; index -= 1) {
    const at = journal.chunks[index].findLastIndex((drink) => drink.id === id);
    if (at >= 0) {
      const chunk = journal.chunks[index].slice();
      const replacements = replace(chunk[at]);
      const [old] = chunk.splice(at, 1, ...replacements);
      const days = indexDrinks(unindexDrink(journal.days, old), replacements);
      return withChunk(journal, index, chunk, days);
    }
  }
  return journal;
}

export const withoutDrink = (journal, id) => withDrinkReplaced(journal, id, () => []);
