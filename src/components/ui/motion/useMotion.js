// Passes on the style of an animation, unless the phone is set to reduce motion. Reanimated's CSS
// animations run with no JavaScript between frames, but do not look at that setting themselves.
import { View } from 'react-native';
import { createCSSAnimatedComponent, cubicBezier } from 'react-native-reanimated';
import { isMotionReduced } from '../../../lib/reducedMotion';

/** It takes only CSS animations, and so mounts with much less than `Animated.View` does. */
export const MotionView = createCSSAnimatedComponent(View);

export const EASE_OUT = cubicBezier(0.2, 0.9, 0.3, 1);

export const useMotion = (style) => (isMotionReduced() ? null : style);
