// The forms of Setup and Settings. Each one's result holds the settings that it changes.
import { priceFields, sizeFields } from './commonFields';
import { defineForm } from './defineForm';
import { readIntention } from './typedFields';

/** The usual price with its currency, beside every setting that a change of region can move. */
export function setupForm(settings, decimalMark) {
  const { usualPriceMinor, logCurrency, ...others } = settings;
  const usual = priceFields({ price: usualPriceMinor, currency: logCurrency }, decimalMark);
  return defineForm({
    initial: { ...others, ...usual.initial },
    readers: usual.readers,
    toResult: ({ price, currency, ...rest }) => ({
      ...rest,
      usualPriceMinor: price,
      logCurrency: currency,
    }),
  });
}

export function usualSizeForm(settings, decimalMark) {
  const usual = { volumeMl: settings.defaultVolumeMl, abvPct: settings.defaultAbvPct };
  return defineForm({
    ...sizeFields(usual, settings.volumeUnit, decimalMark),
    toResult: ({ size, abv }) => ({ defaultVolumeMl: size, defaultAbvPct: abv }),
  });
}

export const intentionForm = ({ weeklyIntention }, decimalMark) =>
  defineForm({
    initial: { isOn: weeklyIntention !== null, intention: String(weeklyIntention ?? '') },
    readers: {
      intention: (values) =>
        values.isOn ? readIntention(values.intention, { decimalMark }) : { value: null },
    },
    toResult: ({ intention }) => ({ weeklyIntention: intention }),
  });

export const unitsForm = ({ volumeUnit, alcoholMeasure }) =>
  defineForm({ initial: { volumeUnit, alcoholMeasure } });

export const weekStartForm = ({ weekStart }) => defineForm({ initial: { weekStart } });
