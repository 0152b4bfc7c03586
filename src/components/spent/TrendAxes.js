// The labels beside and beneath the trend chart.
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { axisLabels } from '../../journal/figures/trend';
import { format } from '../../lib/locale';
import { typography } from '../../theme/typography';
import { AppText } from '../ui/text/AppText';
import { FittedText } from '../ui/text/FittedText';
import { PLOT_HEIGHT, PLOT_INSET } from './TrendPlot';

export function AmountAxis({ amounts, currency }) {
  return (
    <View aria-hidden style={styles.amounts}>
      {axisLabels(amounts, currency, format).map((label, index) => (
        <View key={index} style={styles.amount}>
          <FittedText kind="note" color="tertiaryLabel" tabular maxFontSizeMultiplier={1.3}>
            {label}
          </FittedText>
        </View>
      ))}
    </View>
  );
}

export function DateAxis({ ticks, step, width }) {
  // Each label has a seventh of the width, which is a week's slot, centred on its own.
  // They share one size, which is as large as the phone's text asks and "Wed" allows.
  const room = width / 7;
  const fontSize = Math.min(typography.note.fontSize * useWindowDimensions().fontScale, room / 2.4);
  const placeOf = (slot) => ({ left: (slot + 0.5) * step - room / 2, width: room, fontSize });
  return (
    <View style={styles.dates}>
      {width > 0 &&
        ticks.map(({ slot, label }, index) => (
          <AppText
            allowFontScaling={false}
            key={index}
            kind="note"
            color="tertiaryLabel"
            centred
            style={[styles.date, placeOf(slot)]}
          >
            {label}
          </AppText>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  amounts: {
    height: PLOT_HEIGHT,
    maxWidth: '28%',
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
  },
  // As tall as both insets, which centres the first and last amounts on their grid lines.
  amount: { height: 2 * PLOT_INSET, justifyContent: 'center' },
  dates: { height: 24 },
  date: { position: 'absolute' },
});
