// Setup: a region with its whole usual drink, and the currency for totals.
import { object } from 'yup';
import { usualDetails } from '../drinks/drinks';
import { regionPreset, weekStartIn } from '../settings/regions';
import { drinkFields, drinkValues, fieldValue, sizeValues } from './fields';
import { createPriceRule } from './priceRule';

const valuesOfUsual = (usual, format) => ({
  ...drinkValues(usualDetails(usual), usual.volumeUnit, format),
  alcoholMeasure: usual.alcoholMeasure,
});

const usualOf = ({ volumeUnit, alcoholMeasure, price, currency, size, abv }) => ({
  volumeUnit,
  alcoholMeasure,
  usualPriceMinor: price,
  logCurrency: currency,
  defaultVolumeMl: size,
  defaultAbvPct: abv,
});

export function setupForm(journal, { format, isFirstSetup = false }) {
  const { settings } = journal;
  const defaultValues = {
    region: settings.region,
    displayCurrency: settings.displayCurrency,
    ...valuesOfUsual(settings, format),
  };
  const schema = object(drinkFields(format));
  const { followPrice, priceLeftIn } = createPriceRule(defaultValues, journal, format);
  // The drink's fields as each region was left in this form.
  const left = {};
  // At first Setup, totals are shown in the currency paid in until another is chosen.
  let isDisplayChosen = !isFirstSetup;

  function valuesOfRegion(region) {
    const usual = region === settings.region ? settings : settings.usualByRegion[region];
    const { price, ...preset } = valuesOfUsual(usual ?? regionPreset(region), format);
    return left[region] ?? (usual ? { ...preset, price } : preset);
  }

  function followRegion({ region, displayCurrency, ...drink }, chosen) {
    const arriving = valuesOfRegion(chosen);
    const { currency } = drink;
    // A currency that was chosen ahead of its region is no part of the one being left.
    if (currency === arriving.currency && currency !== valuesOfRegion(region).currency) {
      return { ...arriving, price: drink.price || (arriving.price ?? ''), region: chosen };
    }
    const next = followPrice(drink, arriving);
    const price = next.currency === currency ? drink.price : priceLeftIn(currency);
    left[region] = { ...drink, price };
    return { ...next, region: chosen };
  }

  /** The same size in the other unit. One that does not read may have been typed for that unit. */
  function followUnit(values, volumeUnit) {
    const ml = fieldValue(schema, 'size', values);
    return { volumeUnit, ...(ml && sizeValues(ml, volumeUnit, format)) };
  }

  function follow(values, changes) {
    const { region, volumeUnit } = { ...values, ...changes };
    if (region !== values.region) return followRegion(values, region);
    if (volumeUnit !== values.volumeUnit) return followUnit(values, volumeUnit);
    return followPrice(values, changes);
  }

  /** A region that was left half typed keeps what it had. */
  function usualsOutside(region) {
    const usuals = { ...settings.usualByRegion };
    for (const [id, values] of [[settings.region, defaultValues], ...Object.entries(left)]) {
      if (schema.isValidSync(values)) usuals[id] = usualOf(schema.cast(values));
    }
    delete usuals[region];
    return usuals;
  }

  return {
    defaultValues,
    schema,
    followChange(values, changes) {
      isDisplayChosen ||= 'displayCurrency' in changes;
      const all = follow(values, changes);
      return all.currency && !isDisplayChosen ? { ...all, displayCurrency: all.currency } : all;
    },
    // Before the first Setup no region has been in use, so there is none to remember.
    toResult: ({ region, displayCurrency, ...drink }) => ({
      ...(isFirstSetup
        ? { ...settings, weekStart: weekStartIn(region) }
        : { usualByRegion: usualsOutside(region) }),
      region,
      displayCurrency,
      ...usualOf(drink),
    }),
  };
}
