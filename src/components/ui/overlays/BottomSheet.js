// A sheet that rises from the bottom, stays above the keyboard, and can be dragged away by its title.
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { COLUMN, radii, space } from '../../../theme/metrics';
import { paletteStyles } from '../../../theme/PaletteProvider';
import { KeyboardAvoider } from '../layout/KeyboardAvoider';
import { ScrollBody } from '../layout/ScrollBody';
import { Entrance } from '../motion/Entrance';
import { AppText } from '../text/AppText';
import { Overlay } from './Overlay';

const DRAG_TO_DISMISS = 80;

export function BottomSheet({ title, onDismiss, children }) {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + space[16];

  const drag = useSharedValue(0);
  const dragged = useAnimatedStyle(() => ({ transform: [{ translateY: drag.get() }] }));
  const pan = Gesture.Pan()
    .onUpdate((event) => drag.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DRAG_TO_DISMISS) scheduleOnRN(onDismiss);
      drag.set(withTiming(0));
    });

  return (
    <Overlay onDismiss={onDismiss}>
      <KeyboardAvoider style={[styles.room, { paddingTop }]}>
        <Entrance by="sliding" style={styles.column}>
          <Animated.View
            role="dialog"
            aria-modal
            aria-label={title}
            style={[styles.sheet, dragged]}
          >
            <GestureDetector gesture={pan}>
              <View collapsable={false} style={styles.head}>
                <View style={styles.grip} />
                <AppText role="heading" kind="heading" centred maxFontSizeMultiplier={1.5}>
                  {title}
                </AppText>
              </View>
            </GestureDetector>
            <ScrollBody contentStyle={styles.body}>{children}</ScrollBody>
          </Animated.View>
        </Entrance>
      </KeyboardAvoider>
    </Overlay>
  );
}

const useStyles = paletteStyles((palette) => ({
  room: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  column: { ...COLUMN, flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.large,
    borderTopRightRadius: radii.large,
    backgroundColor: palette.card,
  },
  head: { alignItems: 'center', gap: space[12], padding: space[8], userSelect: 'none' },
  grip: { width: 40, height: 4, borderRadius: radii.round, backgroundColor: palette.outline },
  body: { gap: space[8], paddingTop: space[8] },
}));
