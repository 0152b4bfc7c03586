// Spend over a whole period. A press or a drag picks a point, and a line beneath reads it out.
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { axisFor } from '../../journal/figures/trend';
import { joinWithDots, pluralise } from '../../journal/format';
import { dayLabel, rangeLabel } from '../../journal/time/dateLabels';
import { format } from '../../lib/locale';
import { space } from '../../theme/metrics';
import { AppText } from '../ui/text/AppText';
import { AmountAxis, DateAxis } from './TrendAxes';
import { TrendPlot } from './TrendPlot';

const TITLE = 'Spend and drinks';
const DAILY = 'Each glass is a day. The fullest had the most drinks.';
const WEEKLY = 'Each glass is a week, filled by its day with the most drinks.';
const FADED = 'A faded glass has drinks with no rate, which add nothing to its height.';

const SLOP = 10;
const LONGEST_PRESS_MS = 10_000;
const STEPS = { increment: 1, decrement: -1 };

export function TrendChart({ trend: { points, ticks, slotCount }, isWeekly, today }) {
  const [width, setWidth] = useState(0);
  const [picked, setPicked] = useState(null);
  const step = width / slotCount;
  const axis = axisFor(Math.max(...points.map((point) => point.spend.minor ?? 0)));

  const withDrinks = points.filter((point) => point.count > 0);
  const selected =
    points.find(({ from, to }) => from === picked?.from && to === picked?.to) ??
    withDrinks.at(-1) ??
    points.at(-1);

  const pick = (index) => setPicked(points[clamp(index, 0, points.length - 1)]);
  const pickAt = ({ x }) => pick(Math.floor(x / step));
  // Neither starts as the finger lands, since it may be about to scroll the page.
  const pressOrDrag = Gesture.Race(
    Gesture.Tap().maxDistance(SLOP).maxDuration(LONGEST_PRESS_MS).runOnJS(true).onStart(pickAt),
    Gesture.Pan()
      .activeOffsetX([-SLOP, SLOP])
      .failOffsetY([-SLOP, SLOP])
      .runOnJS(true)
      .onUpdate(pickAt),
  );

  const readout = ({ count, spend, ...range }) =>
    joinWithDots(
      isWeekly ? rangeLabel(range, today) : dayLabel(range.from, today),
      pluralise(count, 'drink'),
      spend.minor !== null && format.spend(spend),
      spend.missing.length > 0 && `no rate for ${spend.missing.join(', ')}`,
    );

  // VoiceOver and TalkBack step through the points with a swipe up or down; iOS takes that trait only
  // from `accessibilityRole`. A browser has no such actions, and reads them all.
  const spoken =
    Platform.OS === 'web'
      ? { role: 'img', 'aria-label': [TITLE, ...withDrinks.map(readout)].join('. ') }
      : {
          accessibilityRole: 'adjustable',
          'aria-label': TITLE,
          'aria-valuetext': readout(selected),
          accessibilityActions: Object.keys(STEPS).map((name) => ({ name })),
          onAccessibilityAction: ({ nativeEvent }) =>
            pick(points.indexOf(selected) + STEPS[nativeEvent.actionName]),
        };

  return (
    <>
      <View style={styles.chart}>
        <AmountAxis amounts={axis} currency={selected.spend.currency} />
        <GestureDetector gesture={pressOrDrag} touchAction="pan-y">
          <View
            testID="chart"
            accessible
            {...spoken}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
            style={styles.plot}
          >
            <TrendPlot points={points} selected={selected} axis={axis} step={step} width={width} />
            <DateAxis ticks={ticks} step={step} width={width} />
          </View>
        </GestureDetector>
      </View>
      <AppText testID="chart-readout" kind="small" color="secondaryLabel">
        {readout(selected)}
      </AppText>
      <AppText kind="note" color="tertiaryLabel">
        {isWeekly ? WEEKLY : DAILY}
        {points.some((point) => point.spend.missing.length > 0) && ` ${FADED}`}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space[8] },
  plot: { flex: 1 },
});
