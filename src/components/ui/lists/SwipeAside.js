// Slides its content to the left under a finger, to reveal `behind`; a press slides it back. `behind`
// is mounted only while it shows, so a screen reader does not find it in every row. Gesture Handler's
// own Swipeable measures each row and mounts two detectors for it, which makes a day slow to open.
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TouchBlocker } from '../overlays/TouchBlocker';

const WIDTH = 96;
const SETTLE = { duration: 160 };
// How far ahead, in seconds, a flick is taken to carry.
const CARRY = 0.05;

export function SwipeAside({ isAside, onChange, behind, style, children }) {
  const offset = useSharedValue(0);
  const slid = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (!isAside) offset.set(withTiming(0, SETTLE));
  }, [isAside, offset]);

  const swipe = Gesture.Pan()
    .activeOffsetX(isAside ? [-10, 10] : -10)
    .failOffsetY([-16, 16])
    .onStart(() => scheduleOnRN(onChange, true))
    .onChange(({ changeX }) => offset.set(clamp(offset.get() + changeX, -WIDTH, 0)))
    .onEnd(({ velocityX }) => {
      const staysAside = offset.get() + velocityX * CARRY < -WIDTH / 2;
      offset.set(
        withTiming(staysAside ? -WIDTH : 0, SETTLE, (isSettled) => {
          if (isSettled && !staysAside) scheduleOnRN(onChange, false);
        }),
      );
    });

  return (
    <View style={[styles.frame, style]}>
      {isAside && <View style={styles.behind}>{behind}</View>}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={slid}>
          {children}
          {isAside && <TouchBlocker onPress={() => onChange(false)} />}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  behind: { position: 'absolute', top: 0, right: 0, bottom: 0, width: WIDTH },
});
