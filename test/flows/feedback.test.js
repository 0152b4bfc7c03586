// What a log feels and sounds like.
import { screen } from '@testing-library/react-native';
import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';
import { expectTexts, launch, press, type } from '../app';
import { storedKeys } from '../journals';
import { withFakeTime } from '../stores';

withFakeTime();

beforeEach(async () => {
  await launch(storedKeys({ settings: { weeklyIntention: 1 } }));
  jest.clearAllMocks();
});

test('each log is one plain tick, within the intention and beyond it', async () => {
  await press('log-glass', 'log-glass');
  expect({
    selections: selectionAsync.mock.calls.length,
    androidHaptics: performAndroidHapticsAsync.mock.calls.flat(),
  }).toEqual(
    Platform.select({
      ios: { selections: 2, androidHaptics: [] },
      android: { selections: 0, androidHaptics: ['clock-tick', 'clock-tick'] },
    }),
  );
});

test('a phone that cannot tick still logs', async () => {
  const haptic = Platform.select({ ios: selectionAsync, android: performAndroidHapticsAsync });
  haptic.mockRejectedValueOnce(new Error('No haptics'));
  await press('log-glass');
  expectTexts({ 'today-count': '1' });
});

test('coming back to Today does not speak the last log again', async () => {
  await press('log-glass');
  AccessibilityInfo.announceForAccessibility.mockClear();
  await press('open-settings', 'back');
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  await press('undo');
  expectTexts({ 'today-count': '0' });
});

const spoken = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

test('every log is spoken, a repeat included', async () => {
  await press('log-glass', 'log-glass', 'free-chip', 'log-glass');
  expect(spoken()).toEqual([
    'Logged · 568 ml · £5.50',
    'Logged · 568 ml · £5.50',
    'Logged · 568 ml · free',
  ]);
});

test('Again says what it will log, and that it did', async () => {
  await press('next-drink');
  await type({ 'drink-price': '6.80', 'drink-name': 'Stout' });
  await press('drink-save');
  expect(screen.getByTestId('log-again')).toHaveAccessibleName(
    'Log again: Stout · 568 ml · 5% · £6.80',
  );
  await press('log-again');
  expect(spoken()).toEqual(Array(2).fill('Logged · 568 ml · £6.80'));
});

test("a change of month and a form's error are spoken", async () => {
  await press('tab-days', 'month-prev', 'day-2026-12-10', 'add-drink');
  await type({ 'drink-price': '' });
  await press('drink-save');
  expect(spoken()).toEqual(['December 2026', 'Price: Enter a price in GBP.']);
});
