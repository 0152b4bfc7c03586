// The export file and the raw text of a damaged journal: writing them, and reading either back.
import { UserError } from '../errors';
import { MAX_DRINKS, MAX_RATES } from '../limits';
import { DRINK, EXCHANGE_RATE } from '../records/checks';
import { FORMAT_VERSION, refuseNewer } from '../records/formatVersion';
import { isObject, parseOrNull } from '../records/json';
import { readTexts, readValues } from '../records/readRecords';
import { allDrinks, DRINK_KEYS, joinRecords, KEYS } from '../records/storageKeys';
import { isCsvExport } from '../spreadsheet/csv';

const MAX_MEGABYTES = 40;

// Parsing takes memory for each value, however short its text, so a file's values are counted first,
// by their punctuation. The largest journal is allowed a field to spare in each record.
const [DRINK_VALUES, RATE_VALUES] = [DRINK, EXCHANGE_RATE].map((type) => type.fields.length + 1);
const MAX_MARKS = {
  '[': 10_000,
  '{': MAX_DRINKS + MAX_RATES + 10_000,
  ',': MAX_DRINKS * DRINK_VALUES + MAX_RATES * RATE_VALUES,
};

const NOT_AN_EXPORT = "That file isn't an export from this app.";

const exportOf = (records, exportedAt) => ({
  formatVersion: FORMAT_VERSION,
  exportedAt,
  drinks: allDrinks(records),
  settings: records.settings,
  rates: records.rates,
});

export const exportText = (records, exportedAt, more) =>
  JSON.stringify({ ...exportOf(records, exportedAt), ...more });

/** The keys' text as it stands, with an export of whatever only the spare copy still holds. */
export const rawText = ({ texts, unloadedKeys }, fromSpare) =>
  JSON.stringify({
    raw: texts,
    unreadable: unloadedKeys,
    ...(fromSpare && { spare: exportOf(fromSpare) }),
  });

function hasMoreThan(text, [mark, most]) {
  let at = -1;
  for (let count = 0; count <= most; count += 1) {
    at = text.indexOf(mark, at + 1);
    if (at < 0) return false;
  }
  return true;
}

export function checkFileSize(size) {
  if (size > MAX_MEGABYTES * 1024 * 1024) {
    throw new UserError(`That file is over ${MAX_MEGABYTES} MB, more than any export.`);
  }
}

function whyUnparsed(text) {
  if (text === '') return 'That file is empty.';
  if (isCsvExport(text))
    return 'That is the export for a spreadsheet. Restore needs the other export.';
  if (text.includes('\0')) return `${NOT_AN_EXPORT} If another program saved it, use the original.`;
  return text.startsWith('{') ? 'That file is cut short or garbled.' : NOT_AN_EXPORT;
}

function refuseCrowded(text) {
  const isCrowded = Object.entries(MAX_MARKS).some((limit) => hasMoreThan(text, limit));
  if (isCrowded) throw new UserError('That file holds more than any journal could.');
}

function parse(text) {
  refuseCrowded(text);
  const file = parseOrNull(text);
  if (!isObject(file)) throw new UserError(whyUnparsed(text));
  return file;
}

/** The last key takes whatever the counts leave over, which for a plain export is every drink. */
function drinksByKey({ drinks, drinksPerKey }) {
  let start = 0;
  return DRINK_KEYS.map((key, index) => {
    const count = Number.isInteger(drinksPerKey?.[index]) ? Math.max(0, drinksPerKey[index]) : 0;
    const chunk = drinks.slice(start, key === DRINK_KEYS.at(-1) ? Infinity : start + count);
    start += count;
    return [key, chunk];
  });
}

function readExported(file, settings) {
  const { formatVersion: version, rates, drinks } = file;
  if (!Number.isInteger(version) || version < 1) throw new UserError(NOT_AN_EXPORT);
  refuseNewer(version);
  if (![rates, drinks].every(Array.isArray)) throw new UserError(NOT_AN_EXPORT);
  return readValues({ settings, rates, ...Object.fromEntries(drinksByKey(file)) }, { version });
}

function readRaw({ raw, unreadable, spare }) {
  // The texts are parsed in their turn, and escapes could have hidden their punctuation until now.
  refuseCrowded(KEYS.map((key) => (typeof raw[key] === 'string' ? raw[key] : '')).join(''));
  const reading = readTexts(raw);
  if (unreadable.length > 0)
    reading.cause ??= 'Part of the journal had not loaded when it was made.';
  if (!isObject(spare)) return reading;
  // Its settings are there only if the journal's own were lost.
  const fromSpare = readExported(spare, spare.settings ?? undefined).records;
  return { ...reading, records: joinRecords(reading.records, fromSpare) };
}

/** Returns what the reader makes of a file's text, or refuses the file whole with the cause. */
export function readExport(text) {
  checkFileSize(text.length);
  // Trimming also takes off a byte-order mark.
  const file = parse(text.trim());
  const isRaw = isObject(file.raw) && Array.isArray(file.unreadable);
  return isRaw ? readRaw(file) : readExported(file, file.settings ?? null);
}
