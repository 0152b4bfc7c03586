import { startingSettings } from './startingSettings';

test.each([
  ['GB', 'UK_IE', 568, 'GBP', 'ml', 'units', 'mon'],
  ['US', 'US', 473, 'USD', 'oz', 'standard', 'sun'],
  ['CA', 'CA', 568, 'CAD', 'ml', 'standard', 'sun'],
  ['NZ', 'AU_NZ', 570, 'AUD', 'ml', 'standard', 'mon'],
  ['DE', 'EU', 500, 'EUR', 'ml', 'standard', 'mon'],
  ['PH', 'PH', 330, 'PHP', 'ml', 'standard', 'mon'],
  ['TH', 'TH', 620, 'THB', 'ml', 'standard', 'mon'],
  ['JP', 'ASIA_ME', 500, 'AED', 'ml', 'standard', 'mon'],
  [null, 'EU', 500, 'EUR', 'ml', 'standard', 'mon'],
])('a phone in %s starts in %s', (country, region, ml, currency, unit, measure, weekStart) => {
  expect(startingSettings({ country, currency: null })).toEqual({
    formatVersion: 3,
    usualByRegion: {},
    lastExportedAt: null,
    lastImport: null,
    dayEndsAt: 0,
    ageConfirmed: true,
    region,
    defaultVolumeMl: ml,
    logCurrency: currency,
    displayCurrency: currency,
    volumeUnit: unit,
    alcoholMeasure: measure,
    weekStart,
    defaultAbvPct: 5,
    usualPriceMinor: null,
    weeklyIntention: null,
  });
});

test('an Irish phone starts on pints and euros', () => {
  expect(startingSettings({ country: 'IE', currency: 'EUR' })).toMatchObject({
    region: 'UK_IE',
    logCurrency: 'EUR',
    displayCurrency: 'EUR',
  });
});
