// Each sheet of Settings saves its own settings, and no others.
import { choose, expectTexts, launch, press, pressOption, type } from '../app';
import { storedKeys, UK_SETTINGS } from '../journals';
import { phone } from '../phone';
import { withFakeTime } from '../stores';

withFakeTime();

test.each([
  [
    'region',
    () => choose('setup-region', 'Thailand').then(() => type({ 'setup-price': '120' })),
    {
      region: 'TH',
      logCurrency: 'THB',
      usualPriceMinor: 12000,
      defaultVolumeMl: 620,
      alcoholMeasure: 'standard',
    },
    /Thailand/,
  ],
  ['price', () => type({ 'setup-price': '£6.40' }), { usualPriceMinor: 640 }, /£6\.40/],
  [
    'size',
    () => pressOption('440 ml').then(() => type({ 'usual-abv': '4,2' })),
    { defaultVolumeMl: 440, defaultAbvPct: 4.2 },
    /440 ml · 4\.2%/,
  ],
  ['units', () => pressOption('Ounces'), { volumeUnit: 'oz' }, /oz · units/],
  [
    'intention',
    () => press('intention-on').then(() => type({ 'intention-value': '8' })),
    { weeklyIntention: 8 },
    /8/,
  ],
  ['week', () => pressOption('Sunday'), { weekStart: 'sun' }, /Sunday/],
  ['day-end', () => choose('day-end', '04:00'), { dayEndsAt: 4 }, /04:00/],
])('%s', async (row, fillIn, changes, shown) => {
  await launch(storedKeys());
  await press('open-settings', `setting-${row}`);
  await fillIn();
  await press('setting-save');
  expect(JSON.parse(phone.storage.keys.settings)).toEqual({ ...UK_SETTINGS, ...changes });
  expectTexts({ [`setting-${row}`]: shown });
});
