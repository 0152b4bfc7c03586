// What recovering a damaged journal would keep.
import { pairOf } from '../money/rates';
import { readTexts } from '../records/readRecords';
import { allDrinks, joinRecords, LIST_KEYS } from '../records/storageKeys';

const identityOf = (record) => record.id ?? pairOf(record);

/** Only a key that is at fault is filled in, so a drink that was deleted from a sound one stays deleted. */
function missingRecords(surviving, spare, faultyKeys) {
  const held = new Set([...allDrinks(surviving), ...surviving.rates].map(identityOf));
  const spareAt = (key) => (faultyKeys.includes(key) ? spare?.[key] : null);
  const lists = LIST_KEYS.map((key) => [
    key,
    (spareAt(key) ?? []).filter((record) => !held.has(identityOf(record))),
  ]);
  return { settings: spareAt('settings') ?? null, ...Object.fromEntries(lists) };
}

/**
 * `texts` are the keys' own, `lostKeys` have vanished, and `unloadedKeys` gave no answer. `spare` is the
 * spare copy's records, or `null`.
 */
export function planRecovery({ texts, lostKeys, unloadedKeys }, spare) {
  const { records: surviving, damagedKeys, unreadCount } = readTexts(texts);
  const keysToWrite = [...damagedKeys, ...lostKeys];
  const fromSpare = missingRecords(surviving, spare, [...keysToWrite, ...unloadedKeys]);
  const records = joinRecords(surviving, fromSpare);
  return {
    records,
    fromSpare,
    keysToWrite,
    unloadedKeys,
    summary: {
      drinkCount: allDrinks(records).length,
      spareDrinkCount: allDrinks(fromSpare).length,
      unreadCount,
      hasSpareSettings: Boolean(fromSpare.settings),
      needsSetup: !records.settings,
      isPartlyUnloaded: unloadedKeys.length > 0,
    },
  };
}
