// Brings its content in by one of the types below, and takes it out the same way once it `isLeaving`.
import { css, cubicBezier } from 'react-native-reanimated';
import { EASE_OUT, MotionView, unlessReduced } from './MotionView';

export const ENTRANCE_MS = 220;
export const EXIT_MS = 180;

export function Entrance({ type, isLeaving, style, ...props }) {
  const motion = unlessReduced(isLeaving ? TYPES[type].exit : TYPES[type].enter);
  return <MotionView {...props} style={[style, motion]} />;
}

const between = (away, here, animationDuration = ENTRANCE_MS, animationTimingFunction = EASE_OUT) =>
  css.create({
    enter: {
      // A phone starts an animation after its view has mounted, which could flash its last state first.
      opacity: 0,
      animationFillMode: 'both',
      animationName: { from: away, to: here },
      animationDuration,
      animationTimingFunction,
    },
    exit: {
      animationName: { from: here, to: away },
      animationDuration: EXIT_MS,
      animationTimingFunction: 'ease-in',
      animationFillMode: 'forwards',
    },
  });

const frame = (opacity, translateY) => ({ opacity, transform: [{ translateY }] });

const TYPES = {
  fade: between({ opacity: 0 }, { opacity: 1 }),
  rise: between(frame(0, 12), frame(1, 0)),
  drop: between(frame(0, -16), frame(1, 0)),
  slide: between(frame(1, '100%'), frame(1, '0%')),
  pour: between(frame(1, '85%'), frame(1, '0%'), 650, cubicBezier(0.3, 0.7, 0.4, 1)),
};
