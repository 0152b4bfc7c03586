// The one haptic: a plain tick, which passes no judgement on what was pressed.
import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

export function tick() {
  // Android's other haptics need the VIBRATE permission, and Segment_Tick throws before Android 14.
  const ticking =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
      : selectionAsync();
  // A press works just as well on a phone that cannot tick.
  ticking.catch(() => {});
}
