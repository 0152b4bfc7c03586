// The settings that the first Setup opens with.
import { isSpendable } from '../money/currencies';
import { FORMAT_VERSION } from '../records/formatVersion';
import { regionDefaults, regionOfCountry } from './regions';

const DEFAULT_ABV_PCT = 5;

/** The price is left for the person to type. The phone's currency tells Dublin from London. */
export function startingSettings({ country, currency }) {
  const defaults = regionDefaults(regionOfCountry(country), { isFirstSetup: true });
  const logCurrency = isSpendable(currency) ? currency : defaults.logCurrency;
  return {
    formatVersion: FORMAT_VERSION,
    ageConfirmed: true,
    ...defaults,
    logCurrency,
    displayCurrency: logCurrency,
    usualPriceMinor: null,
    defaultAbvPct: DEFAULT_ABV_PCT,
    weeklyIntention: null,
    dayEndsAt: 0,
    usualByRegion: {},
    lastExportedAt: null,
    lastImport: null,
  };
}
