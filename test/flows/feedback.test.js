// What a log feels and sounds like.
import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';
import { expectTexts, launch, press } from '../app';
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

test('iOS speaks every log, a repeat included; Android is left to its live region', async () => {
  await press('log-glass', 'log-glass', 'free-chip', 'log-glass');
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual(
    Platform.select({
      ios: ['Logged · 568 ml · £5.50', 'Logged · 568 ml · £5.50', 'Logged · 568 ml · free'],
      android: [],
    }),
  );
});
