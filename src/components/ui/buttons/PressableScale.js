// A press that sinks and springs back. Animated drives it, so no state changes as a finger lands.
import { useState } from 'react';
import { Animated, Platform, Pressable } from 'react-native';
import { isMotionReduced } from '../../../lib/reducedMotion';
import { usePress } from './usePress';

const SpringyPressable = Animated.createAnimatedComponent(Pressable);

const SPRING = {
  stiffness: 700,
  damping: 24,
  restSpeedThreshold: 0.1,
  useNativeDriver: Platform.OS !== 'web',
};

export function PressableScale({ style, ...props }) {
  const [scale] = useState(() => new Animated.Value(1));

  function moveTo(toValue) {
    if (isMotionReduced()) scale.setValue(toValue);
    else Animated.spring(scale, { ...SPRING, toValue }).start();
  }

  return (
    <SpringyPressable
      {...usePress(props)}
      style={[style, { transform: [{ scale }] }]}
      onPressIn={() => moveTo(0.96)}
      onPressOut={() => moveTo(1)}
    />
  );
}
