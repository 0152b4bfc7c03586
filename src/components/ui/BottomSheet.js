// A sheet that rises from the bottom, stays above the keyboard, and can be dragged away by its title.
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { COLUMN, corner, space } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { AboveKeyboard } from './AboveKeyboard';
import { AppText } from './AppText';
import { Arriving } from './Arriving';
import { Layer } from './Layer';
import { ScrollBody } from './ScrollBody';

const DRAG_TO_DISMISS = 80;

export function BottomSheet({ title, onDismiss, children }) {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + space.base;

  const drag = useSharedValue(0);
  const dragged = useAnimatedStyle(() => ({ transform: [{ translateY: drag.get() }] }));
  const pan = Gesture.Pan()
    .onUpdate((event) => drag.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DRAG_TO_DISMISS) scheduleOnRN(onDismiss);
      drag.set(withTiming(0));
    });

  return (
    <Layer onDismiss={onDismiss}>
      <AboveKeyboard style={[styles.room, { paddingTop }]}>
        <Arriving by="sliding" style={styles.column}>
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
        </Arriving>
      </AboveKeyboard>
    </Layer>
  );
}

const useStyles = paletteStyles((palette) => ({
  room: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  column: { ...COLUMN, flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: corner.large,
    borderTopRightRadius: corner.large,
    backgroundColor: palette.card,
  },
  head: { alignItems: 'center', gap: space.snug, padding: space.tight, userSelect: 'none' },
  grip: { width: 40, height: 4, borderRadius: corner.round, backgroundColor: palette.line },
  body: { gap: space.tight, paddingTop: space.tight },
}));
