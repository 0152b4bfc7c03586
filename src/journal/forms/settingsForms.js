// The forms of Setup and Settings. Each one's result holds the settings that it changes.
import { number, object } from 'yup';
import { INTENTION } from '../limits';
import { regionDefaults } from '../settings/regions';
import {
  abvField,
  abvText,
  countField,
  ignoredAs,
  priceField,
  priceText,
  sizeField,
  sizeValues,
} from './fields';
import { createPriceRule } from './priceRule';

/** What a region brings with it. The one that the form opened with brings back what it opened with. */
function regionValues(region, opened, isFirstSetup) {
  const { logCurrency, ...defaults } = regionDefaults(region, { isFirstSetup });
  const values = { ...defaults, currency: logCurrency };
  if (region !== opened.region) return values;
  return Object.fromEntries(Object.keys(values).map((name) => [name, opened[name]]));
}

/** The usual price with its currency, beside every setting that a change of region can move. */
export function setupForm(journal, { format, isFirstSetup = false }) {
  const { usualPriceMinor, logCurrency, ...others } = journal.settings;
  const defaultValues = {
    ...others,
    price: priceText(usualPriceMinor, logCurrency, format),
    currency: logCurrency,
  };
  const followPrice = createPriceRule(defaultValues, journal, format);
  // At first Setup, totals are shown in the currency paid in until another is chosen.
  let isDisplayChosen = !isFirstSetup;

  return {
    defaultValues,
    schema: object({
      price: number().when('currency', ([currency]) => priceField(currency, format)),
    }),
    followChange(values, changes) {
      const { region = values.region } = changes;
      const all =
        region === values.region ? changes : regionValues(region, defaultValues, isFirstSetup);
      isDisplayChosen ||= 'displayCurrency' in changes;
      return {
        ...followPrice(values, all),
        ...(all.currency && !isDisplayChosen && { displayCurrency: all.currency }),
      };
    },
    toResult: ({ price, currency, ...rest }) => ({
      ...rest,
      usualPriceMinor: price,
      logCurrency: currency,
    }),
  };
}

export function usualSizeForm({ settings }, { format }) {
  const { defaultVolumeMl, defaultAbvPct, volumeUnit } = settings;
  return {
    defaultValues: {
      ...sizeValues(defaultVolumeMl, volumeUnit, format),
      abv: abvText(defaultAbvPct, format),
    },
    schema: object({ size: sizeField(volumeUnit, format), abv: abvField(defaultAbvPct, format) }),
    toResult: ({ size, abv }) => ({ defaultVolumeMl: size, defaultAbvPct: abv }),
  };
}

export const intentionForm = ({ settings: { weeklyIntention } }, { format }) => ({
  defaultValues: { isOn: weeklyIntention !== null, intention: String(weeklyIntention ?? '') },
  schema: object({
    intention: number().when('isOn', ([isOn]) =>
      isOn ? countField(INTENTION, format) : ignoredAs(null),
    ),
  }),
  toResult: ({ intention }) => ({ weeklyIntention: intention }),
});

/** A form for settings that are only chosen, and so cannot be wrong. */
export const choicesForm =
  (...names) =>
  ({ settings }) => ({
    defaultValues: Object.fromEntries(names.map((name) => [name, settings[name]])),
    schema: object(),
    toResult: (values) => values,
  });
