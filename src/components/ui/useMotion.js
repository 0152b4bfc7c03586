// Passes on the style of an animation, unless the phone is set to reduce motion. Reanimated's CSS
// animations run with no JavaScript between frames, but do not look at that setting themselves.
import { useReducedMotion } from 'react-native-reanimated';

export const useMotion = (style) => (useReducedMotion() ? null : style);
