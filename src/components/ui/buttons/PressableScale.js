// A press that sinks, springs back and ticks.
import { useState } from 'react';
import { Pressable } from 'react-native';
import Animated, { css, cubicBezier } from 'react-native-reanimated';
import { tick } from '../../../lib/haptics';
import { useMotion } from '../motion/useMotion';

const SpringyPressable = Animated.createAnimatedComponent(Pressable);

export function PressableScale({ onPress, style, role = 'button', ...props }) {
  const [isPressed, setPressed] = useState(false);
  const spring = useMotion(styles.spring);

  return (
    <SpringyPressable
      {...props}
      role={role}
      style={[style, spring, isPressed ? styles.sunk : styles.raised]}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      onPress={() => {
        tick();
        onPress();
      }}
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
