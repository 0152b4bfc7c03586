// The export file: writing one, reading one, and working out what restoring it would add.
import { UserError } from '../errors';
import { ABV_PCT, INTENTION, isWithin, PRICE_MAJOR, RATE, VOLUME_ML } from '../limits';
import { decimalsOf } from '../money/currencies';
import { isNewer, pairOf } from '../money/rates';
import { DRINK, faultIn, faultInList, isObject, RATE_RECORD, SETTINGS, TIME } from './records';

const FORMAT_VERSION = 1;
const MAX_MEGABYTES = 40;
// These two keep any restored key well under the 2 MB that Android can read back.
const MAX_RATES = 5000;
const SHORT_ID = /^[ -~]{1,64}$/;

const ranged = (field, range) => ({
  field,
  expected: `from ${range.min} to ${range.max}`,
  test: (value) => value === null || isWithin(value, range),
});

const priced = (field, currencyField) => ({
  field,
  expected: `at most ${PRICE_MAJOR.max} major units`,
  test: (minor, record) => minor <= PRICE_MAJOR.max * 10 ** decimalsOf(record[currencyField]),
});

const DRINK_CHECKS = [
  ...DRINK,
  { field: 'id', expected: '1 to 64 ASCII characters', test: (id) => SHORT_ID.test(id) },
  ranged('volumeMl', VOLUME_ML),
  ranged('abvPct', ABV_PCT),
  priced('price', 'currency'),
];
const SETTINGS_CHECKS = [
  ...SETTINGS,
  ranged('defaultVolumeMl', VOLUME_ML),
  ranged('defaultAbvPct', ABV_PCT),
  ranged('weeklyIntention', INTENTION),
  priced('usualPriceMinor', 'logCurrency'),
];
const RATE_CHECKS = [...RATE_RECORD, ranged('perDisplayUnit', RATE)];

export const backupText = ({ drinks, settings, rates }, exportedAt) =>
  JSON.stringify({ formatVersion: FORMAT_VERSION, exportedAt, drinks, settings, rates });

/**
 * A checked record's own fields in their usual order, whatever else the file put beside them. One that
 * is so already is not copied, which halves the records that a long restore holds.
 */
function tidy(record, shape) {
  const isTidy = Object.keys(record).every((key, index) => key === shape[index]?.field);
  return isTidy ? record : Object.fromEntries(shape.map(({ field }) => [field, record[field]]));
}

function parse(text) {
  if (!/\S/.test(text)) throw new UserError('That file is empty.');
  try {
    return JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch {
    throw new UserError("That file isn't complete JSON in UTF-8, so it can't be an export.");
  }
}

function checkFormat(file) {
  const version = isObject(file) ? file.formatVersion : undefined;
  if (Number.isInteger(version) && version > FORMAT_VERSION) {
    throw new UserError(`That export is from a newer version (format ${version}). Update the app.`);
  }
  if (version !== FORMAT_VERSION) {
    throw new UserError("That file isn't an export from this app: it has no valid formatVersion.");
  }
}

function checkPart(name, fault) {
  if (fault) throw new UserError(`That export's ${name} can't be restored: ${fault}.`);
}

/** Reads a `{ size, text() }` file whole, or refuses it with the cause. */
export async function readBackup({ size, text }) {
  if (size > MAX_MEGABYTES * 1024 * 1024) {
    throw new UserError(`That file is over ${MAX_MEGABYTES} MB, more than any export.`);
  }
  const file = parse(await text());
  checkFormat(file);
  checkPart('header', faultIn(file, [{ field: 'exportedAt', ...TIME }]));
  checkPart('settings', faultIn(file.settings, SETTINGS_CHECKS));
  checkPart('rates', faultInList(file.rates, RATE_CHECKS));
  checkPart('rates', file.rates.length > MAX_RATES && `there are more than ${MAX_RATES}`);
  checkPart('drinks', faultInList(file.drinks, DRINK_CHECKS));
  return {
    drinks: file.drinks.map((drink) => tidy(drink, DRINK)),
    settings: tidy(file.settings, SETTINGS),
    rates: file.rates.map((rate) => tidy(rate, RATE_RECORD)),
  };
}

function unseenDrinks(held, offered) {
  const ids = new Set(held.map((drink) => drink.id));
  return offered.filter(({ id }) => !ids.has(id) && ids.add(id));
}

function newestRates(held, offered) {
  const byPair = new Map();
  for (const rate of [...held, ...offered]) {
    const rival = byPair.get(pairOf(rate));
    if (!rival || isNewer(rate, rival)) byPair.set(pairOf(rate), rate);
  }
  return [...byPair.values()];
}

/**
 * What a restore changes: the drinks to add, the merged rates with how many are new, and the
 * settings to take, or `null` to keep the journal's own.
 */
export function planRestore(held, backup) {
  const rates = newestRates(held.rates, backup.rates);
  const heldRates = new Set(held.rates);
  // Age was confirmed on this phone, whatever the file says.
  const settings = { ...backup.settings, ageConfirmed: true };
  const differs = SETTINGS.some(({ field }) => settings[field] !== held.settings[field]);
  return {
    drinks: unseenDrinks(held.drinks, backup.drinks),
    rates,
    newRateCount: rates.filter((rate) => !heldRates.has(rate)).length,
    settings: held.drinks.length === 0 && differs ? settings : null,
  };
}
