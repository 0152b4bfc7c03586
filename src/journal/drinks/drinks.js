// Makes and changes Drink records. Their "details" are the fields that a person chooses.
import { instantOf, wallMinute } from '../time/timestamps';

export const usualDetails = (settings, shared) => ({
  volumeMl: settings.defaultVolumeMl,
  abvPct: settings.defaultAbvPct,
  price: settings.usualPriceMinor,
  currency: settings.logCurrency,
  shared,
});

/** Text that is the same for any two drinks with the same details. */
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

function byWallClock(a, b) {
  const [first, second] = [wallMinute(a.loggedAt), wallMinute(b.loggedAt)];
  if (first !== second) return first < second ? -1 : 1;
  return instantOf(a.createdAt) - instantOf(b.createdAt);
}

/** In the order that their times read, wherever each was logged, and then as they were entered. */
export const inTimeOrder = (drinks) => [...drinks].sort(byWallClock);
