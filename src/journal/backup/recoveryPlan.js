// What recovering a damaged journal would keep.
import { pairOf } from '../money/rates';
import { readTexts } from '../records/readJournal';
import { joinParts, LIST_KEYS, recordsOf } from '../records/storageKeys';

const identityOf = (record) => record.id ?? pairOf(record);

/** Only a key that is at fault is filled in, so a drink that was deleted from a sound one stays deleted. */
function missingParts(surviving, spare, faultyKeys) {
  const { drinks, rates } = recordsOf(surviving);
  const held = new Set([...drinks, ...rates].map(identityOf));
  const spareAt = (key) => (faultyKeys.includes(key) ? spare?.[key] : null);
  const lists = LIST_KEYS.map((key) => [
    key,
    (spareAt(key) ?? []).filter((record) => !held.has(identityOf(record))),
  ]);
  return { settings: spareAt('settings') ?? null, ...Object.fromEntries(lists) };
}

/**
 * `texts` are the keys' own, `lostKeys` have vanished, and `unloadedKeys` gave no answer. `spare` is the
 * spare copy's parts, or `null`.
 */
export function planRecovery({ texts, lostKeys, unloadedKeys }, spare) {
  const { parts: surviving, damagedKeys, unreadCount } = readTexts(texts);
  const keysToWrite = [...damagedKeys, ...lostKeys];
  const fromSpare = missingParts(surviving, spare, [...keysToWrite, ...unloadedKeys]);
  const parts = joinParts(surviving, fromSpare);
  return {
    parts,
    fromSpare,
    keysToWrite,
    unloadedKeys,
    summary: {
      drinkCount: recordsOf(parts).drinks.length,
      spareDrinkCount: recordsOf(fromSpare).drinks.length,
      unreadCount,
      hasSpareSettings: Boolean(fromSpare.settings),
      needsSetup: !parts.settings,
      isPartlyUnloaded: unloadedKeys.length > 0,
    },
  };
}
