// A press that sinks, springs back and ticks.
import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { tick } from '../../lib/haptics';

const SpringyPressable = Animated.createAnimatedComponent(Pressable);
// The threshold ends the spring once its motion is too small to see.
const SPRING = { stiffness: 520, damping: 22, mass: 0.7, energyThreshold: 1e-3 };

export function Touch({ onPress, style, role = 'button', ...props }) {
  const scale = useSharedValue(1);
  const sinking = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <SpringyPressable
      {...props}
      role={role}
      style={[style, sinking]}
      onPressIn={() => scale.set(withSpring(0.96, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      onPress={() => {
        tick();
        onPress();
      }}
    />
  );
}
