// The eight regions and the settings that each one starts with.

const DEFAULT_ABV_PCT = 5;

const region = (label, defaultVolumeMl, gramsPerStandard, defaultCurrency) => ({
  label,
  defaultVolumeMl,
  gramsPerStandard,
  defaultCurrency,
});

export const REGIONS = {
  UK_IE: region('UK & Ireland', 568, 8, 'GBP'),
  US: region('United States', 473, 14, 'USD'),
  CA: region('Canada', 568, 13.45, 'CAD'),
  AU_NZ: region('Australia & New Zealand', 570, 10, 'AUD'),
  EU: region('Europe', 500, 10, 'EUR'),
  PH: region('Philippines', 330, 10, 'PHP'),
  TH: region('Thailand', 620, 10, 'THB'),
  ASIA_ME: region('Asia & Middle East', 500, 10, 'AED'),
};

/** In millilitres, by what they are called there. */
export const COMMON_SIZES = {
  UK_IE: { Half: 284, Bottle: 330, Can: 440, Pint: 568 },
  US: { Can: 355, Pint: 473, 'Tall can': 568, Bomber: 651 },
  CA: { Bottle: 341, Can: 355, 'Tall can': 473, Pint: 568 },
  AU_NZ: { Middy: 285, Can: 375, Schooner: 425, Pint: 570 },
  EU: { Small: 250, Bottle: 330, Medium: 400, Large: 500 },
  PH: { Bottle: 320, Can: 330, Large: 500, Grande: 1000 },
  TH: { Small: 320, Can: 330, 'Tall can': 490, Large: 620 },
  ASIA_ME: { Bottle: 330, Can: 350, Draught: 500, Large: 640 },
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

/** The usual drink of a region that has never been used. Its price is for the person to say. */
export const regionPreset = (id) => ({
  volumeUnit: id === 'US' ? 'oz' : 'ml',
  alcoholMeasure: id === 'UK_IE' ? 'units' : 'standard',
  usualPriceMinor: null,
  logCurrency: REGIONS[id].defaultCurrency,
  defaultVolumeMl: REGIONS[id].defaultVolumeMl,
  defaultAbvPct: DEFAULT_ABV_PCT,
});

export const weekStartIn = (id) => (id === 'US' || id === 'CA' ? 'sun' : 'mon');
