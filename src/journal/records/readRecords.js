// The one reader, for launch, restore and recovery. It upgrades what it is given, and returns a reading:
// - `records`: all that pass their checks
// - `rejected`: the drinks and the rates that do not, and `cause`, the first fault found
// - `gaps`: clauses that say where text is missing, and with it records that cannot be counted
// - `damagedKeys`: the keys with either
import { faultIn, ownFields, SETTINGS } from './checks';
import { upgrade } from './formatVersion';
import { parseOrNull, wholeRecordsIn } from './json';
import { contentsOf, KEYS, LIST_KEYS, recordTypeAt } from './storageKeys';

export function readValues(valuesByKey) {
  const values = upgrade(valuesByKey);
  const rejected = { settings: [], rates: [], drinks: [] };
  const causes = new Map();

  function validAt(key, entries) {
    const type = recordTypeAt(key);
    return entries.filter((entry) => {
      const fault = faultIn(entry, type);
      if (!fault) return true;
      (rejected[key] ?? rejected.drinks).push(entry);
      if (!causes.has(key)) causes.set(key, fault);
      return false;
    });
  }

  const [settings] = values.settings === undefined ? [] : validAt('settings', [values.settings]);
  const records = { settings: settings ? ownFields(settings, SETTINGS) : null };
  for (const key of LIST_KEYS) records[key] = validAt(key, values[key] ?? []);

  const [cause = null] = causes.values();
  return { records, rejected, cause, gaps: [], damagedKeys: [...causes.keys()] };
}

/** Reads the text of each storage key. Only a key that has none is empty. */
export function readTexts(texts) {
  const [values, cutKeys] = [{}, []];
  for (const key of KEYS.filter((each) => typeof texts[each] === 'string')) {
    values[key] = parseOrNull(texts[key]);
    if (key !== 'settings' && !Array.isArray(values[key])) {
      values[key] = wholeRecordsIn(texts[key]);
      cutKeys.push(key);
    }
  }
  const reading = readValues(values);
  if (cutKeys.length === 0) return reading;
  return {
    ...reading,
    gaps: [`the stored ${contentsOf(cutKeys).join(' and ')} are cut short or garbled`],
    damagedKeys: [...reading.damagedKeys, ...cutKeys],
  };
}
