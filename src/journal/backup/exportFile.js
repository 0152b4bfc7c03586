// The export, which the spare copy and the raw text are built on: writing one, and reading it back.
import { CHUNK_SIZE } from '../limits';
import { FORMAT_VERSION, refuseNewer } from '../records/formatVersion';
import { parseOrNull, wholeRecordsIn } from '../records/json';
import { readValues } from '../records/readRecords';
import { allDrinks, DRINK_KEYS } from '../records/storageKeys';

/** The `heading` goes before the records, where a file that is cut short still has it. */
export const exportOf = (records, heading) => ({
  formatVersion: FORMAT_VERSION,
  ...heading,
  drinks: allDrinks(records),
  settings: records.settings,
  rates: records.rates,
});

/** A spare copy says how many drinks each key held. The last key takes whatever is left over. */
function valuesByKey({ settings, rates, drinks, drinksPerKey }) {
  const values = { settings, rates };
  let start = 0;
  DRINK_KEYS.forEach((key, index) => {
    const count = Number.isInteger(drinksPerKey?.[index]) ? drinksPerKey[index] : CHUNK_SIZE;
    const end = key === DRINK_KEYS.at(-1) ? Infinity : start + Math.max(0, count);
    values[key] = drinks.slice(start, end);
    start = end;
  });
  return values;
}

/** The reading of a parsed export, or `null` for any other value. */
export function readExport(file) {
  if (!Number.isInteger(file?.formatVersion) || file.formatVersion < 1) return null;
  refuseNewer(file.formatVersion);
  return [file.drinks, file.rates].every(Array.isArray) ? readValues(valuesByKey(file)) : null;
}

// A quote inside a name is escaped, so no name matches these. The settings nest three deep.
const VERSION = /"formatVersion"\s*:\s*(\d+)/;
const DRINKS_PER_KEY = /"drinksPerKey":(\[[\d,]*\])/;
const SETTINGS = /"settings"\s*:\s*([^]{0,10000})/;
const NESTED_RECORD = /^\{(?:[^{}]|\{(?:[^{}]|\{[^{}]*\})*\})*\}/;

/** The reading of an export that does not parse. `name` is what to call it. */
export function scanExport(text, name) {
  refuseNewer(VERSION.exec(text)?.[1]);
  const whole = wholeRecordsIn(text);
  const [settings] = NESTED_RECORD.exec(SETTINGS.exec(text)?.[1]) ?? [];
  const values = valuesByKey({
    settings: parseOrNull(settings) ?? undefined,
    rates: whole.filter((record) => 'perDisplayUnit' in record),
    drinks: whole.filter((record) => 'dayKey' in record),
    drinksPerKey: parseOrNull(DRINKS_PER_KEY.exec(text)?.[1]),
  });
  return { ...readValues(values), gaps: [`${name} is cut short or garbled`] };
}
