// A press that sinks and springs back.
import { useState } from 'react';
import { Pressable } from 'react-native';
import { createCSSAnimatedComponent, css, cubicBezier } from 'react-native-reanimated';
import { useMotion } from '../motion/useMotion';
import { usePress } from './usePress';

const SpringyPressable = createCSSAnimatedComponent(Pressable);

export function PressableScale({ style, ...props }) {
  // Most controls are never pressed, so one has no transition to set up until it has been seen to sink.
  const [scale, setScale] = useState(null);
  const spring = useMotion(scale && styles.spring);

  return (
    <SpringyPressable
      {...usePress(props)}
      style={[style, spring, scale]}
      onPressIn={() => setScale(styles.sunk)}
      onPressOut={() => setScale(scale && styles.raised)}
    />
  );
}

const styles = css.create({
  spring: {
    transitionProperty: 'transform',
    transitionDuration: 220,
    transitionTimingFunction: cubicBezier(0.2, 1.8, 0.5, 1),
  },
  raised: { transform: [{ scale: 1 }] },
  sunk: { transform: [{ scale: 0.96 }] },
});
