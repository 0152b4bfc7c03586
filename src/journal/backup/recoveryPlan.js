// What recovering a damaged journal would keep.
import { pairOf } from '../money/rates';
import { readTexts } from '../records/readJournal';
import { recordsOf } from '../records/storageKeys';

const identityOf = (record) => record.id ?? pairOf(record);

/**
 * `texts` are the keys' own, `lostKeys` have vanished, and `silentKeys` gave no answer. `spare` is the
 * spare copy's parts, or `null`. It fills in only a key that is at fault, so a drink that was deleted
 * from a sound one stays deleted.
 */
export function planRecovery({ texts, lostKeys, silentKeys }, spare) {
  const { parts: surviving, damagedKeys, unreadCount } = readTexts(texts);
  const { drinks, rates } = recordsOf(surviving);
  const held = new Set([...drinks, ...rates].map(identityOf));

  const keysToWrite = [...damagedKeys, ...lostKeys];
  const parts = { ...surviving };
  for (const key of spare ? [...keysToWrite, ...silentKeys] : []) {
    parts[key] =
      key === 'settings'
        ? spare.settings
        : [...surviving[key], ...spare[key].filter((record) => !held.has(identityOf(record)))];
  }

  const drinkCount = recordsOf(parts).drinks.length;
  return {
    parts,
    keysToWrite,
    silentKeys,
    summary: {
      drinkCount,
      spareDrinkCount: drinkCount - drinks.length,
      unreadCount,
      needsSetup: !parts.settings,
      isPartlySilent: silentKeys.length > 0,
    },
  };
}
