// Makes and changes Drink records. Their "details" are the five fields that a person chooses.
import { instantOf } from '../time/timestamps';

export const usualDetails = (settings, shared) => ({
  volumeMl: settings.defaultVolumeMl,
  abvPct: settings.defaultAbvPct,
  price: settings.usualPriceMinor,
  currency: settings.logCurrency,
  shared,
});

const storedDetails = ({ volumeMl, abvPct, price, currency, shared }) => ({
  volumeMl,
  abvPct,
  price: shared ? 0 : price,
  currency,
  shared,
});

/** The details come with the `loggedAt` and `dayKey` of when the drink was had. */
export function newDrink(details, { id, now }) {
  return {
    id,
    loggedAt: details.loggedAt,
    dayKey: details.dayKey,
    ...storedDetails(details),
    createdAt: new Date(instantOf(now)).toISOString(),
  };
}

export const editedDrink = (drink, details) => ({
  ...drink,
  loggedAt: details.loggedAt,
  ...storedDetails(details),
});

export const paidFor = (drink) => (drink.shared ? 0 : drink.price);

export const inTimeOrder = (drinks) =>
  [...drinks].sort((a, b) => instantOf(a.loggedAt) - instantOf(b.loggedAt));
