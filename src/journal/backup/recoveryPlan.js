// What recovering a damaged journal would keep.
import { pairOf } from '../money/rates';
import { readTexts } from '../records/readRecords';
import { allDrinks, LIST_KEYS } from '../records/storageKeys';

const identityOf = (record) => record?.id ?? (record?.displayCurrency && pairOf(record));

const identitiesIn = (records) =>
  new Set([...allDrinks(records), ...records.rates].map(identityOf));

/** Only a key that is at fault is filled in, so a drink that was deleted from a sound one stays deleted. */
function missingRecords(surviving, spare, faultyKeys) {
  const held = spare && identitiesIn(surviving);
  const spareAt = (key) => (spare && faultyKeys.includes(key) ? spare.records[key] : null);
  const lists = LIST_KEYS.map((key) => [
    key,
    (spareAt(key) ?? []).filter((record) => !held.has(identityOf(record))),
  ]);
  return { settings: spareAt('settings'), ...Object.fromEntries(lists) };
}

/** `texts` are the keys' own. `spare` is the spare copy's reading with the `keys` that it holds, or `null`. */
export function planRecovery(texts, spare) {
  const { records: surviving, damagedKeys, rejected, gaps } = readTexts(texts);
  const lostKeys = spare?.keys.filter((key) => texts[key] === undefined) ?? [];
  const faultyKeys = [...damagedKeys, ...lostKeys];
  const fromSpare = missingRecords(surviving, spare, faultyKeys);

  const replaced = identitiesIn(fromSpare);
  const countLost = (list) => list.filter((record) => !replaced.has(identityOf(record))).length;
  if (lostKeys.some((key) => LIST_KEYS.includes(key))) {
    gaps.push(spare.gaps[0] ?? 'the spare copy dates from when you last left the app');
  }
  const spareDrinkCount = allDrinks(fromSpare).length;
  const summary = {
    drinkCount: allDrinks(surviving).length + spareDrinkCount,
    spareDrinkCount,
    unreadDrinkCount: countLost(rejected.drinks),
    unreadRateCount: countLost(rejected.rates),
    gaps,
    hasSpareSettings: Boolean(fromSpare.settings),
    needsSetup: !surviving.settings && !fromSpare.settings,
  };
  return { texts, surviving, fromSpare, faultyKeys, summary };
}
