// A press that sinks and springs back.
import { useState } from 'react';
import { Pressable } from 'react-native';
import Animated, { css, cubicBezier } from 'react-native-reanimated';
import { useMotion } from '../motion/useMotion';
import { usePress } from './usePress';

const SpringyPressable = Animated.createAnimatedComponent(Pressable);

export function PressableScale({ onPress, repeatable, style, role = 'button', ...props }) {
  const [isPressed, setPressed] = useState(false);
  const spring = useMotion(styles.spring);

  return (
    <SpringyPressable
      {...props}
      role={role}
      style={[style, spring, isPressed ? styles.sunk : styles.raised]}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      onPress={usePress(onPress, repeatable)}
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
