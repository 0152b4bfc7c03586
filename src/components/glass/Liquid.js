// Shows a drawing from the bottom up to a level. A window slides down while the drawing slides up
// inside it, so a pour is only transforms and the drawing is never redrawn.
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { MOVES } from '../../theme/metrics';

export function Liquid({ level, top, height, children }) {
  const window = useAnimatedStyle(() => ({
    transform: [{ translateY: height * (1 - level.get() * (1 - top)) }],
  }));
  const drawing = useAnimatedStyle(() => ({
    transform: [{ translateY: -height * (1 - level.get() * (1 - top)) }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.window, window]}>
      <Animated.View style={[styles.drawing, drawing]}>{children}</Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  window: { ...MOVES, overflow: 'hidden' },
  drawing: { ...MOVES },
});
