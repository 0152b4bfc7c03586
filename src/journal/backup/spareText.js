// The text of the spare copy: an export that also says how many drinks each key held, so that one key
// can be mended from it.
import { NewerVersionError } from '../errors';
import { CHUNK_SIZE } from '../limits';
import { salvageList } from '../records/json';
import { readValues } from '../records/readJournal';
import { DRINK_KEYS } from '../records/storageKeys';
import { exportText, readExport } from './exportFile';

export const spareText = (parts, exportedAt) =>
  exportText(parts, exportedAt, { drinksPerKey: DRINK_KEYS.map((key) => parts[key].length) });

const afterItsTime = (text) => text.slice(text.indexOf('"drinks"'));

export const isSpareOf = (parts, text) => afterItsTime(text) === afterItsTime(spareText(parts));

function salvage(text) {
  const entries = salvageList(text);
  const having = (field) => entries.filter((entry) => entry?.[field]);
  const drinks = having('dayKey');
  const chunks = DRINK_KEYS.map((key, index) => [
    key,
    drinks.slice(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE),
  ]);
  return readValues({
    settings: having('region')[0],
    rates: having('perDisplayUnit'),
    ...Object.fromEntries(chunks),
  });
}

/** Its parts. It may be all that is left, so one that is damaged too still gives its whole records. */
export function readSpare(text) {
  try {
    return readExport(text).parts;
  } catch (error) {
    if (error instanceof NewerVersionError) throw error;
    return salvage(text).parts;
  }
}
