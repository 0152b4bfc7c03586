// The drink form in its three uses: a drink now, drinks added to a day, and an edit.
import { number, object } from 'yup';
import { usualDetails } from '../drinks/drinks';
import { commonestPrice } from '../drinks/history';
import { DAY_END_HOUR, DRINKS_AT_ONCE } from '../limits';
import { dateOfTime, dayOf, isBeforeHour } from '../time/dayEnd';
import { isFuture, timestampInZone, timestampLike, wallDay, wallTime } from '../time/timestamps';
import {
  abvField,
  abvText,
  countField,
  ignoredAs,
  priceField,
  priceText,
  sizeField,
  sizeValues,
  timeField,
} from './fields';
import { createPriceRule } from './priceRule';

const EVENING = '21:00';

/** `occasion` is the part of the form that says when, for a drink that is not being had now. */
function drinkForm(journal, details, format, occasion = { toResult: () => null }) {
  const { volumeUnit } = journal.settings;
  const defaultValues = {
    price: priceText(details.price, details.currency, format),
    currency: details.currency,
    ...sizeValues(details.volumeMl, volumeUnit, format),
    abv: abvText(details.abvPct, format),
    shared: details.shared,
    ...occasion.defaultValues,
  };
  return {
    defaultValues,
    schema: object({
      price: number().when(['shared', 'currency'], ([shared, currency]) =>
        shared ? ignoredAs(0) : priceField(currency, format),
      ),
      size: sizeField(volumeUnit, format),
      abv: abvField(details.abvPct, format),
      ...occasion.fields,
    }),
    followChange: createPriceRule(defaultValues, journal, format),
    toResult: (values) => ({
      volumeMl: values.size,
      abvPct: values.abv,
      price: values.price,
      currency: values.currency,
      shared: values.shared,
      ...occasion.toResult(values),
    }),
  };
}

/** `loggedAtOf` makes the timestamp of a day and a time. The `kept` one is never refused. */
const pastTimeField = (loggedAtOf, clock, kept) =>
  timeField().test('past', 'That time is in the future.', (time, { parent: { dayKey } }) => {
    const loggedAt = loggedAtOf(dayKey, time);
    return loggedAt === kept || !isFuture(loggedAt, clock.now());
  });

export const quickDrinkForm = (journal, { shared, format }) =>
  drinkForm(journal, usualDetails(journal.settings, shared), format);

export function addDrinkForm(journal, { dayKey, clock, format }) {
  const { dayEndsAt } = journal.settings;
  const now = clock.now();
  const opensAt = dayKey === dayOf(now, dayEndsAt) ? wallTime(now) : EVENING;
  const loggedAtOf = (day, time) =>
    timestampInZone(dateOfTime(day, time, dayEndsAt), time, clock.offsetAt);

  return drinkForm(journal, usualDetails(journal.settings, false), format, {
    defaultValues: { dayKey, time: format.clockTime(opensAt), count: '1' },
    fields: { time: pastTimeField(loggedAtOf, clock), count: countField(DRINKS_AT_ONCE, format) },
    toResult: ({ time, count }) => ({ dayKey, loggedAt: loggedAtOf(dayKey, time), count }),
  });
}

/** A shared drink's 0 is no price: were it unshared, it would want a real one. */
function priceToOpenWith({ shared, price, currency }, { days, settings }) {
  if (!shared) return price;
  return currency === settings.logCurrency
    ? settings.usualPriceMinor
    : commonestPrice(days, currency);
}

export function editDrinkForm(journal, { drink, clock, format }) {
  const { loggedAt } = drink;
  const opensAt = wallTime(loggedAt);

  function loggedAtOf(dayKey, time) {
    const isSameDay = dayKey === drink.dayKey;
    if (isSameDay && time === opensAt) return loggedAt;
    // The day may have ended at another hour when the drink was logged.
    const isSameNight =
      isSameDay && [time, opensAt].every((each) => isBeforeHour(each, DAY_END_HOUR.max));
    const date = isSameNight
      ? wallDay(loggedAt)
      : dateOfTime(dayKey, time, journal.settings.dayEndsAt);
    return timestampLike(date, time, loggedAt);
  }

  return drinkForm(journal, { ...drink, price: priceToOpenWith(drink, journal) }, format, {
    defaultValues: { dayKey: drink.dayKey, time: format.clockTime(opensAt) },
    fields: { time: pastTimeField(loggedAtOf, clock, loggedAt) },
    toResult: ({ dayKey, time }) => ({ dayKey, loggedAt: loggedAtOf(dayKey, time) }),
  });
}
