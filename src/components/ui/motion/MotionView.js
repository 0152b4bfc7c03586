// Reanimated's CSS animations, which run with no JavaScript between frames.
import { View } from 'react-native';
import { createCSSAnimatedComponent, cubicBezier } from 'react-native-reanimated';
import { isMotionReduced } from '../../../lib/reducedMotion';

/** It takes only CSS animations, and so mounts with much less than `Animated.View` does. */
export const MotionView = createCSSAnimatedComponent(View);

export const EASE_OUT = cubicBezier(0.2, 0.9, 0.3, 1);

/** An animation's style, unless the phone is set to reduce motion, which CSS animations ignore. */
export const unlessReduced = (style) => (isMotionReduced() ? null : style);
