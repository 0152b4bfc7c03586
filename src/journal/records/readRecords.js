// The one reader, for launch, restore and recovery. It upgrades a journal, keeps every record that
// passes its checks, and returns `{ records, damagedKeys, unreadCount, cause }`.
import { faultIn, ownFields, SETTINGS } from './checks';
import { upgrade } from './formatVersion';
import { parseOrNull, salvageList } from './json';
import { KEYS, LIST_KEYS, recordTypeAt } from './storageKeys';

const brokenList = (key) =>
  `The list of ${key === 'rates' ? 'exchange rates' : 'drinks'} is cut short or garbled.`;

/** Reads values by key. `brokenKeys` are lists that are known to be incomplete. */
export function readValues(values, { version, brokenKeys = [] } = {}) {
  const upgraded = upgrade(values, version);
  const causes = new Map(brokenKeys.map((key) => [key, brokenList(key)]));
  let unreadCount = 0;

  function validAt(key, entries) {
    const type = recordTypeAt(key);
    return entries.filter((entry) => {
      const fault = faultIn(entry, type);
      if (!fault) return true;
      unreadCount += 1;
      if (!causes.has(key)) causes.set(key, fault);
      return false;
    });
  }

  const [settings] =
    upgraded.settings === undefined ? [] : validAt('settings', [upgraded.settings]);
  const records = { settings: settings ? ownFields(settings, SETTINGS) : null };
  for (const key of LIST_KEYS) records[key] = validAt(key, upgraded[key] ?? []);

  const [cause = null] = causes.values();
  return { records, damagedKeys: [...causes.keys()], unreadCount, cause };
}

/** Reads the text of each storage key. Only a key that has none is empty. */
export function readTexts(texts) {
  const [values, brokenKeys] = [{}, []];
  for (const key of KEYS.filter((each) => typeof texts[each] === 'string')) {
    values[key] = parseOrNull(texts[key]);
    if (key !== 'settings' && !Array.isArray(values[key])) {
      values[key] = salvageList(texts[key]);
      brokenKeys.push(key);
    }
  }
  return readValues(values, { brokenKeys });
}
