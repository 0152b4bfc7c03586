// Brings its content in by one of the ways below.
import Animated, { css, cubicBezier } from 'react-native-reanimated';
import { HIDDEN_UNTIL_STARTED, useMotion } from './useMotion';

export function Entrance({ by, style, ...props }) {
  const arrival = useMotion(arrivals[by]);
  return <Animated.View {...props} style={[style, arrival]} />;
}

const fromBelow = (points) => ({
  ...HIDDEN_UNTIL_STARTED,
  animationName: {
    from: { opacity: 0, transform: [{ translateY: points }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
  animationDuration: 220,
  animationTimingFunction: cubicBezier(0.2, 0.9, 0.3, 1),
});

const arrivals = css.create({
  fading: fromBelow(0),
  rising: fromBelow(12),
  dropping: fromBelow(-16),
  sliding: fromBelow(240),
});
