// Makes and changes Drink records. Their "details" are the five fields that a person chooses.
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

const storedFields = ({ loggedAt, dayKey, volumeMl, abvPct, price, currency, shared }) => ({
  loggedAt,
  dayKey,
  volumeMl,
  abvPct,
  price: shared ? 0 : price,
  currency,
  shared,
});

/** `fields` are the details with `loggedAt` and `dayKey`; `createdAt` is an instant. */
export const newDrink = (fields, { id, createdAt }) => ({
  id,
  ...storedFields(fields),
  createdAt: new Date(createdAt).toISOString(),
});

export const editedDrink = (drink, fields) => ({ ...drink, ...storedFields(fields) });

export const paidFor = (drink) => (drink.shared ? 0 : drink.price);

function byWallClock(a, b) {
  const [first, second] = [wallMinute(a.loggedAt), wallMinute(b.loggedAt)];
  if (first !== second) return first < second ? -1 : 1;
  return instantOf(a.createdAt) - instantOf(b.createdAt);
}

/** In the order that their times read, wherever each was logged, and then as they were entered. */
export const inTimeOrder = (drinks) => [...drinks].sort(byWallClock);
