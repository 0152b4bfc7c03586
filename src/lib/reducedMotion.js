// Whether the phone is set to reduce motion. Reanimated's hook misses a change after launch.
import { AccessibilityInfo } from 'react-native';

let isReduced = false;
const update = (value) => (isReduced = value);

AccessibilityInfo.isReduceMotionEnabled().then(update);
AccessibilityInfo.addEventListener('reduceMotionChanged', update);

export const isMotionReduced = () => isReduced;
