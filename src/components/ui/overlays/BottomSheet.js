// A sheet that rises from the bottom, stays above the keyboard, and is dragged or flicked away by its title.
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { COLUMN, radii, space } from '../../../theme/metrics';
import { paletteStyles } from '../../../theme/PaletteProvider';
import { Footer } from '../layout/Footer';
import { ScrollBody } from '../layout/ScrollBody';
import { EXIT_MS } from '../motion/Entrance';
import { AppText } from '../text/AppText';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';
import { useToastHeight } from './ToastHost';

const DRAG_TO_DISMISS = 100;
// A flick counts as the drag that it would become in this many seconds.
const FLICK_SECONDS = 0.15;

/** `renderHeader` can put controls around the title that it is given. The `footer` never scrolls away. */
export function BottomSheet({ title, subtitle, renderHeader, footer, onDismiss, children }) {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + Math.max(space[16], useToastHeight());

  const drag = useSharedValue(0);
  const dragged = useAnimatedStyle(() => ({ transform: [{ translateY: drag.get() }] }));
  const pan = Gesture.Pan()
    .withTestId('sheet-drag')
    .onUpdate(({ translationY }) => drag.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      const isDismissed = translationY + velocityY * FLICK_SECONDS > DRAG_TO_DISMISS;
      if (isDismissed) scheduleOnRN(onDismiss);
      // A dismissed sheet slides on from where it was let go, unless its form asks to stay.
      drag.set(withDelay(isDismissed ? EXIT_MS : 0, withTiming(0)));
    });

  const heading = (
    <OverlayTitle centred maxFontSizeMultiplier={1.5}>
      {title}
    </OverlayTitle>
  );

  return (
    <Overlay
      entrance="slide"
      style={styles.column}
      containerStyle={[styles.container, { paddingTop }]}
      onDismiss={onDismiss}
    >
      <Animated.View role="dialog" aria-modal aria-label={title} style={[styles.sheet, dragged]}>
        <GestureDetector gesture={pan}>
          <View collapsable={false} style={styles.head}>
            <View style={styles.grip} />
            {renderHeader ? renderHeader(heading) : heading}
            {subtitle && (
              <AppText color="secondaryLabel" centred maxFontSizeMultiplier={1.5}>
                {subtitle}
              </AppText>
            )}
          </View>
        </GestureDetector>
        <ScrollBody contentStyle={styles.body}>{children}</ScrollBody>
        <Footer>{footer}</Footer>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = paletteStyles((palette) => ({
  container: { justifyContent: 'flex-end' },
  column: { ...COLUMN, flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.large,
    borderTopRightRadius: radii.large,
    backgroundColor: palette.card,
  },
  head: { gap: space[4], padding: space[8], userSelect: 'none' },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginBottom: space[4],
    borderRadius: radii.round,
    backgroundColor: palette.outline,
  },
  body: { gap: space[12], paddingBottom: space[4] },
}));
