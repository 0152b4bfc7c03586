// Fades its content in from `rise` points below, and on a phone fades it out again.
import { useEffect } from 'react';
import { Platform } from 'react-native';
import Animated, {
  Easing,
  FadeOut,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

// On the web an exit animation leaves a dead copy of the content in the page.
const EXIT = Platform.OS === 'web' ? undefined : FadeOut.duration(140);

export function Arriving({ rise = 0, style, ...props }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: 220, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  const arriving = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 2),
    transform: [{ translateY: (1 - progress.get()) * rise }],
  }));

  return <Animated.View {...props} exiting={EXIT} style={[style, arriving]} />;
}
