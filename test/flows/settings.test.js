// Each sheet of Settings saves its own settings, and no others.
import { version } from '../../package.json';
import { choose, expectTexts, launch, press, pressOption, type } from '../app';
import { storedKeys, UK_SETTINGS } from '../journals';
import { phone } from '../phone';
import { withFakeTime } from '../stores';

withFakeTime();

test.each([
  ['price', () => type({ 'setup-price': '£6.40' }), { usualPriceMinor: 640 }, /£6\.40/],
  [
    'size',
    () => pressOption(/^Can/).then(() => type({ 'setup-abv': '4,2' })),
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

test('Settings ends with the version and the privacy statement', async () => {
  await launch(storedKeys());
  await press('open-settings');
  expectTexts({ about: new RegExp(`only on this phone.*sends nothing.*app lock.*${version}`) });
});
