// A month under its name, turned by its arrows or by a swipe. `onNext` is null at the last month.
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { monthLabel } from '../../journal/time/dateLabels';
import { MIN_TOUCH_SIZE, space } from '../../theme/metrics';
import { ArrowStepper } from '../ui/buttons/ArrowStepper';
import { PressableScale } from '../ui/buttons/PressableScale';
import { Card } from '../ui/layout/Card';
import { AppIcon } from '../ui/text/AppIcon';
import { FittedText } from '../ui/text/FittedText';
import { MonthGrid } from './MonthGrid';

const SWIPE = 48;

export function MonthCard({
  ref,
  month,
  onPrevious,
  onNext,
  onOpenDay,
  onOpenYear,
  children,
  ...gridProps
}) {
  const title = monthLabel(month);

  const drag = useSharedValue(0);
  const isSwiping = useSharedValue(false);
  const dragged = useAnimatedStyle(() => ({ transform: [{ translateX: drag.get() }] }));
  const swipe = Gesture.Pan()
    .activeOffsetX([-12, 12])
    .failOffsetY([-24, 24])
    .onStart(() => isSwiping.set(true))
    .onUpdate((event) => drag.set(event.translationX / 3))
    .onEnd(({ translationX }) => {
      const turn = translationX > 0 ? onPrevious : onNext;
      if (turn && Math.abs(translationX) > SWIPE) scheduleOnRN(turn);
      drag.set(withTiming(0, { duration: 160 }));
      requestAnimationFrame(() => isSwiping.set(false));
    });
  // A browser takes the end of a drag with a mouse for a press on the day beneath it.
  const openDay = (dayKey) => !isSwiping.get() && onOpenDay(dayKey);

  return (
    <Card ref={ref} style={styles.card}>
      <ArrowStepper
        testIDPrefix="month"
        noun="month"
        title={title}
        onPrevious={onPrevious}
        onNext={onNext}
      >
        <PressableScale
          accessibilityHint="Opens the year"
          onPress={onOpenYear}
          style={styles.title}
        >
          <FittedText testID="month-title" kind="strong">
            {title}
          </FittedText>
          <AppIcon name="chevron-down" size={15} color="label" />
        </PressableScale>
      </ArrowStepper>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View testID="month-grid" style={dragged}>
          <MonthGrid {...gridProps} month={month} onOpen={openDay} />
        </Animated.View>
      </GestureDetector>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space[4] },
  title: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space[4],
  },
});
