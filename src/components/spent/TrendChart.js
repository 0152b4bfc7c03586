// Spend over a period. The amounts stay put while the plot scrolls, starting from its latest end.
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { axisFor, ticksAhead } from '../../journal/figures/trend';
import { pluralise } from '../../journal/format';
import { decimalsOf } from '../../journal/money/currencies';
import { rangeLabel } from '../../journal/time/dateLabels';
import { format } from '../../lib/locale';
import { space } from '../../theme/metrics';
import { AppText } from '../ui/text/AppText';
import { PLOT_HEIGHT, PLOT_INSET, TrendPlot } from './TrendPlot';

// The least width of a point at normal text size: enough for its glass and its label.
const LEAST_STEP = { week: 30, month: 24, year: 20 };

function inWords(points) {
  const spoken = points
    .filter((point) => point.count > 0)
    .map((point) => {
      const amount = point.spend.minor === null ? 'rate missing' : format.spend(point.spend);
      return `${rangeLabel(point)}: ${pluralise(point.count, 'drink')}, ${amount}`;
    });
  return `Spend and drinks. ${spoken.join('. ') || 'No drinks in this period'}.`;
}

export function TrendChart({ points, period, range, currency }) {
  const scroller = useRef(null);
  const [width, setWidth] = useState(0);
  const { fontScale } = useWindowDimensions();
  const ticks = [...points.map((point) => point.tick), ...ticksAhead(period, range, points)];
  const step = Math.max(
    LEAST_STEP[period] * Math.max(1, fontScale),
    Math.floor(width / ticks.length),
  );

  const axis = axisFor(Math.max(...points.map((point) => point.spend.minor ?? 0)));
  const isWhole = axis.every((minor) => minor % 10 ** decimalsOf(currency) === 0);

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.axis}>
        {axis.map((minor) => (
          <View key={minor} style={styles.amount}>
            <AppText
              kind="note"
              color="tertiaryLabel"
              tabular
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
            >
              {format.money(minor, currency, isWhole ? 0 : undefined)}
            </AppText>
          </View>
        ))}
      </View>
      <ScrollView
        ref={scroller}
        horizontal
        tabIndex={0}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={() => scroller.current.scrollToEnd({ animated: false })}
      >
        <View testID="trend" accessible role="img" aria-label={inWords(points)}>
          <TrendPlot points={points} axis={axis} step={step} width={step * ticks.length} />
          <View style={[styles.ticks, { height: 18 * Math.max(1, fontScale) }]}>
            {ticks.map(
              (tick, index) =>
                tick !== '' && (
                  <AppText
                    key={index}
                    kind="note"
                    color="tertiaryLabel"
                    centred
                    style={[styles.tick, { left: (index - 0.5) * step, width: 2 * step }]}
                  >
                    {tick}
                  </AppText>
                ),
            )}
          </View>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space[8] },
  axis: { height: PLOT_HEIGHT, flexDirection: 'column-reverse', justifyContent: 'space-between' },
  // As tall as both insets, which centres the first and last amounts on their grid lines.
  amount: { height: 2 * PLOT_INSET, justifyContent: 'center', alignItems: 'flex-end' },
  ticks: { overflow: 'hidden' },
  tick: { position: 'absolute' },
});
