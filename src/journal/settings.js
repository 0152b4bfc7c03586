// The settings that the first Setup opens with.
import { isSpendable } from './currencies';
import { regionDefaults, regionOfCountry } from './regions';

const DEFAULT_ABV_PCT = 5;

/** The price is left for the person to type. The phone's currency tells Dublin from London. */
export function startingSettings({ country, currency }) {
  return {
    ageConfirmed: true,
    ...regionDefaults(regionOfCountry(country), { isFirstSetup: true }),
    ...(isSpendable(currency) && { logCurrency: currency, displayCurrency: currency }),
    usualPriceMinor: null,
    defaultAbvPct: DEFAULT_ABV_PCT,
    weeklyIntention: null,
  };
}
