// The drink form in its three uses: a drink now, drinks added to a day, and an edit.
import { object, string } from 'yup';
import { usualDetails } from '../drinks/drinks';
import { commonestPrice } from '../drinks/history';
import { cleanName, fitName } from '../drinks/names';
import { joinWithDots } from '../format';
import { DRINKS_AT_ONCE } from '../limits';
import { dayOf, EVENING } from '../time/dayEnd';
import { wallTime } from '../time/timestamps';
import { addedAt, editedAt, followTime, timeField, timeValues } from './drinkTime';
import { countField, drinkFields, drinkValues, fieldValue } from './fields';
import { parseNumber } from './parseNumber';
import { createPriceRule } from './priceRule';

/** The values that fill the form with a drink. They leave it shared or paid for, as it was. */
export const valuesOfDrink = (drink, { volumeUnit }, format) => ({
  ...drinkValues(drink, volumeUnit, format),
  name: drink.name ?? '',
});

/** `occasion` is the part of the form that says when, for a drink that is not being had now. */
function drinkForm(journal, details, format, occasion = { toResult: (chosen) => chosen }) {
  const defaultValues = {
    ...valuesOfDrink(details, journal.settings, format),
    shared: details.shared,
    ...occasion.defaultValues,
  };
  const { followPrice } = createPriceRule(defaultValues, journal, format);
  return {
    defaultValues,
    schema: object({
      ...drinkFields(format),
      name: string().transform(cleanName),
      ...occasion.fields,
    }),
    followChange: (values, changes) => ({
      ...followPrice(values, changes),
      ...followTime(values, changes),
      ...('name' in changes && { name: fitName(changes.name) }),
    }),
    toResult: ({ size, abv, price, currency, shared, name, ...others }) =>
      occasion.toResult({ volumeMl: size, abvPct: abv, price, currency, shared, name }, others),
  };
}

export const quickDrinkForm = (journal, { shared, format }) =>
  drinkForm(journal, usualDetails(journal.settings, shared), format);

export function addDrinkForm(journal, { dayKey, clock, format }) {
  const { settings } = journal;
  const now = clock.now();
  const opensAt = dayKey === dayOf(now, settings.dayEndsAt) ? wallTime(now) : EVENING;

  return drinkForm(journal, usualDetails(settings, false), format, {
    defaultValues: { dayKey, ...timeValues(opensAt, format), count: '1' },
    fields: {
      time: timeField((when) => addedAt(when, settings, clock), { clock, format }),
      count: countField(DRINKS_AT_ONCE, format),
    },
    toResult: (details, { time, count }) => ({ ...details, dayKey, loggedAt: time, count }),
  });
}

/** The count's text after a step up or down from whatever is typed, or `null` where it can go no further. */
export function steppedCount(text, step, { decimalMark }) {
  const count = Number(parseNumber(text, { decimals: 0, decimalMark }).value ?? 0);
  const next = Math.min(Math.max(count + step, DRINKS_AT_ONCE.min), DRINKS_AT_ONCE.max);
  return next === count ? null : String(next);
}

/** "Add 6 · £33.00", so that a night's total is not taken for the price of each. `null` for one drink. */
export function roundLabel(schema, values, format) {
  const [count = 1, price] = ['count', 'price'].map((name) => fieldValue(schema, name, values));
  if (count === 1) return null;
  const sum = price !== undefined && format.cost({ ...values, price: count * price });
  return joinWithDots(`Add ${count}`, sum);
}

/** A shared drink's 0 is no price: were it unshared, it would want a real one. */
const usualPriceIn = (currency, { days, settings }) =>
  currency === settings.logCurrency ? settings.usualPriceMinor : commonestPrice(days, currency);

const changesTo = (drink, fields) =>
  Object.fromEntries(Object.entries(fields).filter(([key, value]) => value !== (drink[key] ?? '')));

/** Its result holds only what was changed, which is all that the others like this drink may take. */
export function editDrinkForm(journal, { drink, clock, format }) {
  const { dayKey, loggedAt, currency, shared } = drink;
  const offered = shared ? { price: usualPriceIn(currency, journal), currency } : null;
  const loggedAtOf = (when) => editedAt(drink, when, journal.settings, clock);

  return drinkForm(journal, { ...drink, ...offered }, format, {
    defaultValues: { dayKey, ...timeValues(wallTime(loggedAt), format), offered },
    fields: { time: timeField(loggedAtOf, { clock, format, kept: loggedAt }) },
    toResult: (details, values) =>
      changesTo(drink, { ...details, dayKey: values.dayKey, loggedAt: values.time }),
  });
}
