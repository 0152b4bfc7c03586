// What restoring an export would change.
import { isNewer, pairOf } from '../money/rates';
import { DRINK, EXCHANGE_RATE, isSameRecord, ownFields, SETTINGS } from '../records/checks';
import { allDrinks } from '../records/storageKeys';

function compareDrinks(held, offered) {
  // An id that the file has already given is set to null.
  const byId = new Map(held.map((drink) => [drink.id, drink]));
  const [newDrinks, differingDrinks] = [[], []];
  for (const drink of offered) {
    const own = byId.get(drink.id);
    if (own === null) continue;
    byId.set(drink.id, null);
    if (!own) newDrinks.push(ownFields(drink, DRINK));
    else if (!isSameRecord(own, drink, DRINK)) differingDrinks.push(ownFields(drink, DRINK));
  }
  return { newDrinks, differingDrinks };
}

function newestByPair(rates) {
  const byPair = new Map();
  for (const rate of rates) {
    const rival = byPair.get(pairOf(rate));
    if (!rival || isNewer(rate, rival)) byPair.set(pairOf(rate), rate);
  }
  return byPair;
}

function compareRates(held, offered) {
  const heldByPair = newestByPair(held);
  const plan = { newRates: [], differingRates: [], hasOlderRates: false };
  for (const [pair, rate] of newestByPair(offered)) {
    const own = heldByPair.get(pair);
    if (!own || isNewer(rate, own)) plan.newRates.push(ownFields(rate, EXCHANGE_RATE));
    else if (isNewer(own, rate)) plan.hasOlderRates = true;
    else if (!isSameRecord(own, rate, EXCHANGE_RATE))
      plan.differingRates.push(ownFields(rate, EXCHANGE_RATE));
  }
  return plan;
}

function differingSettings(held, offered) {
  // Age was confirmed on this phone, whatever the file says.
  const settings = offered && { ...offered, ageConfirmed: true };
  return held && settings && isSameRecord(held, settings, SETTINGS) ? null : settings;
}

/**
 * Compares two sets of records. New drinks and newer rates are always taken. The differing
 * ones and `settings` are the file's versions of what the journal holds otherwise.
 */
export const planRestore = (held, offered) => ({
  ...compareDrinks(allDrinks(held), allDrinks(offered)),
  ...compareRates(held.rates, offered.rates),
  settings: differingSettings(held.settings, offered.settings),
});

export const hasChanges = ({ settings, newDrinks, differingDrinks, newRates, differingRates }) =>
  Boolean(settings) ||
  [newDrinks, differingDrinks, newRates, differingRates].some((list) => list.length > 0);
