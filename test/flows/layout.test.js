// React Native runs Yoga with old quirks that a browser lacks: above all, a growing child can stretch a
// parent that should fit its content. The browser tests only speak for a phone where none applies.
import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Errata, loadYoga } from 'yoga-layout/load';
import { launch, press } from '../app';
import { aDrink, storedKeys, TRAVEL_RATES } from '../journals';
import { withFakeTime } from '../stores';
import { sizesIn } from '../yoga';

const loading = loadYoga();

withFakeTime();

const WINDOWS = [
  { width: 390, height: 844, scale: 3, fontScale: 1 },
  { width: 390, height: 844, scale: 3, fontScale: 2 },
  { width: 320, height: 568, scale: 2, fontScale: 1 },
];

const JOURNAL = storedKeys({
  drinks: [aDrink('2027-01-07'), aDrink('2027-01-07', { currency: 'VND' })],
  rates: TRAVEL_RATES,
});

test.each([
  ['the Age gate', {}, []],
  ['Setup', {}, ['age-confirm']],
  ['Today', JOURNAL, ['log-glass']],
  ['the quick editor', JOURNAL, ['next-drink']],
  ['a day', JOURNAL, ['tab-days', 'day-2027-01-07', 'add-drink']],
  ['Days and its year', JOURNAL, ['tab-days', 'month-title']],
  ['Spent', JOURNAL, ['tab-spent']],
  ['a dialog', JOURNAL, ['open-settings', 'wipe']],
  ['a rate', JOURNAL, ['open-settings', 'open-rates', 'rate-row-VND']],
])('%s has the same sizes with and without the quirks', async (_, keys, testIDs) => {
  const yoga = await loading;
  await launch(keys);
  await press(...testIDs);
  for (const window of WINDOWS) {
    act(() => Dimensions.set({ window }));
    const sizesWith = (errata) => sizesIn(screen.toJSON(), { yoga, errata, ...window });
    const sizes = sizesWith(Errata.All);
    expect(sizes.filter((size) => /\D0×|×0$/.test(size))).toEqual([]);
    expect(sizes).toEqual(sizesWith(Errata.None));
  }
});
