// A press that sinks and springs back.
import { useState } from 'react';
import { Pressable } from 'react-native';
import Animated, { css, cubicBezier } from 'react-native-reanimated';
import { useMotion } from '../motion/useMotion';
import { usePress } from './usePress';

const SpringyPressable = Animated.createAnimatedComponent(Pressable);

export function PressableScale({ style, ...props }) {
  const [isPressed, setPressed] = useState(false);
  const spring = useMotion(styles.spring);

  return (
    <SpringyPressable
      {...usePress(props)}
      style={[style, spring, isPressed ? styles.sunk : styles.raised]}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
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
