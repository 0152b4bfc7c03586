// Whether the phone is set to reduce motion. Reanimated knows too, but launch does not load it.
import { AccessibilityInfo } from 'react-native';

let isReduced = false;
const update = (value) => (isReduced = value);

AccessibilityInfo.isReduceMotionEnabled().then(update);
AccessibilityInfo.addEventListener('reduceMotionChanged', update);

export const isMotionReduced = () => isReduced;
