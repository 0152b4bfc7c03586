// The settings that the first Setup opens with.
import { isSpendable } from '../money/currencies';
import { FORMAT_VERSION } from '../records/formatVersion';
import { regionOfCountry, regionPreset, weekStartIn } from './regions';

/** The price is left for the person to type. The phone's currency tells Dublin from London. */
export function startingSettings({ country, currency }) {
  const region = regionOfCountry(country);
  const preset = regionPreset(region);
  const logCurrency = isSpendable(currency) ? currency : preset.logCurrency;
  return {
    formatVersion: FORMAT_VERSION,
    ageConfirmed: true,
    region,
    ...preset,
    logCurrency,
    displayCurrency: logCurrency,
    weeklyIntention: null,
    weekStart: weekStartIn(region),
    dayEndsAt: 0,
    usualByRegion: {},
    lastExportedAt: null,
    lastImport: null,
  };
}
