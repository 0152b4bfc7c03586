// What restoring an export would change.
import { isNewer, pairOf } from '../money/rates';
import { differingFields, DRINK, EXCHANGE_RATE, ownFields, SETTINGS } from '../records/checks';
import { allDrinks } from '../records/storageKeys';

function compareDrinks(held, offered) {
  // An id that the file has already given is set to null.
  const byId = new Map(held.map((drink) => [drink.id, drink]));
  const [newDrinks, differingDrinks] = [[], []];
  for (const each of offered) {
    const own = byId.get(each.id);
    if (own === null) continue;
    byId.set(each.id, null);
    const drink = ownFields(each, DRINK);
    const field = own && differingFields(own, drink, DRINK)[0];
    if (!own) newDrinks.push(drink);
    else if (field) differingDrinks.push({ drink, field });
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
  for (const [pair, each] of newestByPair(offered)) {
    const [own, rate] = [heldByPair.get(pair), ownFields(each, EXCHANGE_RATE)];
    if (!own || isNewer(rate, own)) plan.newRates.push(rate);
    else if (isNewer(own, rate)) plan.hasOlderRates = true;
    else if (differingFields(own, rate, EXCHANGE_RATE).length > 0) plan.differingRates.push(rate);
  }
  return plan;
}

function compareSettings(held, offered) {
  if (!offered) return { settings: null, differingSettings: [] };
  // These three are about this phone, whatever the file says.
  const { lastExportedAt = null, lastImport = null } = held ?? {};
  const settings = { ...offered, ageConfirmed: true, lastExportedAt, lastImport };
  const differingSettings = differingFields(held ?? {}, settings, SETTINGS);
  return { settings: differingSettings.length > 0 ? settings : null, differingSettings };
}

/**
 * Compares two sets of records. New drinks and newer rates are always taken. The differing ones and
 * `settings` are the file's versions of what the journal holds otherwise.
 */
export const planRestore = (held, offered) => ({
  ...compareDrinks(allDrinks(held), allDrinks(offered)),
  ...compareRates(held.rates, offered.rates),
  ...compareSettings(held.settings, offered.settings),
});

export const hasChanges = ({ settings, newDrinks, differingDrinks, newRates, differingRates }) =>
  Boolean(settings) ||
  [newDrinks, differingDrinks, newRates, differingRates].some((list) => list.length > 0);
