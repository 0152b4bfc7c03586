// Makes and changes Drink records. Their "details" are the fields that a person chooses.
import { instantOf, wallMinute } from '../time/timestamps';

export const usualDetails = (settings, shared) => ({
  volumeMl: settings.defaultVolumeMl,
  abvPct: settings.defaultAbvPct,
  price: settings.usualPriceMinor,
  currency: settings.logCurrency,
  shared,
});

/** Text that is the same for any two drinks with the same figures, whatever their names. */
export const kindOf = ({ volumeMl, abvPct, price, currency, shared }) =>
  `${volumeMl} ${abvPct} ${price} ${currency} ${shared}`;

function recordOf({ id, createdAt }, fields) {
  const { loggedAt, dayKey, volumeMl, abvPct, currency, shared, name } = fields;
  const price = paidFor(fields);
  return {
    id,
    loggedAt,
    dayKey,
    volumeMl,
    abvPct,
    price,
    currency,
    shared,
    createdAt,
    ...(name && { name }),
  };
}

/** `fields` are the details with `loggedAt` and `dayKey`; `createdAt` is an instant. */
export const newDrink = (fields, { id, createdAt }) =>
  recordOf({ id, createdAt: new Date(createdAt).toISOString() }, fields);

export const editedDrink = (drink, changes) => recordOf(drink, { ...drink, ...changes });

export const paidFor = (drink) => (drink.shared ? 0 : drink.price);

const byEntry = (a, b) => instantOf(a.createdAt) - instantOf(b.createdAt);

function byWallClock(a, b) {
  const [first, second] = [wallMinute(a.loggedAt), wallMinute(b.loggedAt)];
  if (first !== second) return first < second ? -1 : 1;
  return byEntry(a, b);
}

/** In the order that their times read, wherever each was logged, and then as they were entered. */
export const inTimeOrder = (drinks) => [...drinks].sort(byWallClock);

export const byInstant = (a, b) => instantOf(a.loggedAt) - instantOf(b.loggedAt) || byEntry(a, b);

/** The one that was had last, or `null`. After a flight west, its time may not read latest. */
export const latestOf = (drinks) =>
  drinks.reduce((latest, drink) => (latest && byInstant(drink, latest) < 0 ? latest : drink), null);
