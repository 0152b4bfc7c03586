// Brings its content in by one of the types below, and takes it out the same way once it `isLeaving`.
import { css } from 'react-native-reanimated';
import { EASE_OUT, HIDDEN_UNTIL_STARTED, MotionView, useMotion } from './useMotion';

export const ENTRANCE_MS = 220;
export const EXIT_MS = 180;

export function Entrance({ type, isLeaving, style, ...props }) {
  const motion = useMotion(isLeaving ? TYPES[type].exit : TYPES[type].enter);
  return <MotionView {...props} style={[style, motion]} />;
}

const between = (away, here) =>
  css.create({
    enter: {
      ...HIDDEN_UNTIL_STARTED,
      animationName: { from: away, to: here },
      animationDuration: ENTRANCE_MS,
      animationTimingFunction: EASE_OUT,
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
};
