// The text of the spare copy: an export that also says how many drinks each key held, so that one key
// can be mended from it.
import { NewerVersionError } from '../errors';
import { CHUNK_SIZE } from '../limits';
import { parseOrNull, salvageList } from '../records/json';
import { readValues } from '../records/readRecords';
import { DRINK_KEYS } from '../records/storageKeys';
import { exportText, readExport } from './exportFile';

export const spareText = (records, exportedAt) =>
  exportText(records, exportedAt, { drinksPerKey: DRINK_KEYS.map((key) => records[key].length) });

const afterItsTime = (text) => text.slice(text.indexOf('"drinks"'));

export const isSpareOf = (records, text) => afterItsTime(text) === afterItsTime(spareText(records));

function salvage(text) {
  const entries = salvageList(text);
  const having = (field) => entries.filter((entry) => entry?.[field]);
  const drinks = having('dayKey');
  const chunks = DRINK_KEYS.map((key, index) => [
    key,
    drinks.slice(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE),
  ]);
  return readValues({
    settings: parseOrNull(/"settings":(.*),"rates"/.exec(text)?.[1]),
    rates: having('perDisplayUnit'),
    ...Object.fromEntries(chunks),
  });
}

/** Its records. It may be all that is left, so one that is damaged too still gives its whole records. */
export function readSpare(text) {
  try {
    return readExport(text).records;
  } catch (error) {
    if (error instanceof NewerVersionError) throw error;
    return salvage(text).records;
  }
}
