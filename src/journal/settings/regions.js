// The eight regions and the settings that each one starts with.

const region = (label, defaultVolumeMl, gramsPerStandard, defaultCurrency, commonSizesMl) => ({
  label,
  defaultVolumeMl,
  gramsPerStandard,
  defaultCurrency,
  commonSizesMl,
});

export const REGIONS = {
  UK_IE: region('UK & Ireland', 568, 8, 'GBP', [284, 330, 440, 568]),
  US: region('United States', 473, 14, 'USD', [355, 473, 568, 651]),
  CA: region('Canada', 568, 13.45, 'CAD', [341, 355, 473, 568]),
  AU_NZ: region('Australia & New Zealand', 570, 10, 'AUD', [285, 375, 425, 570]),
  EU: region('Europe', 500, 10, 'EUR', [250, 330, 400, 500]),
  PH: region('Philippines', 330, 10, 'PHP', [320, 330, 500, 1000]),
  TH: region('Thailand', 620, 10, 'THB', [320, 330, 490, 620]),
  ASIA_ME: region('Asia & Middle East', 500, 10, 'AED', [330, 350, 500, 640]),
};

const COUNTRIES = {
  UK_IE: 'GB IE GG IM JE',
  US: 'US PR GU VI',
  CA: 'CA',
  AU_NZ: 'AU NZ',
  PH: 'PH',
  TH: 'TH',
  ASIA_ME:
    'AE AF BD BH BN BT CN EG HK ID IL IN IQ IR JO JP KG KH KR KW KZ LA LB LK MM MN MO MV MY NP ' +
    'OM PK PS QA SA SG SY TJ TL TM TR TW UZ VN YE',
};

/** Europe's half litre and 10 g drink also serve every country that has no region of its own. */
export const regionOfCountry = (country) =>
  Object.keys(COUNTRIES).find((id) => COUNTRIES[id].split(' ').includes(country)) ?? 'EU';

/** What choosing a region sets. Only the first Setup lets it set the week. */
export function regionDefaults(id, { isFirstSetup }) {
  const { defaultVolumeMl, defaultCurrency } = REGIONS[id];
  return {
    region: id,
    volumeUnit: id === 'US' ? 'oz' : 'ml',
    alcoholMeasure: id === 'UK_IE' ? 'units' : 'standard',
    defaultVolumeMl,
    logCurrency: defaultCurrency,
    ...(isFirstSetup && { weekStart: id === 'US' || id === 'CA' ? 'sun' : 'mon' }),
  };
}
