// A period's converted total, with the choice of currency, above its chart.
import { StyleSheet, View } from 'react-native';
import { rangeLabel } from '../../journal/time/dateLabels';
import { format } from '../../lib/locale';
import { space } from '../../theme/metrics';
import { RateWarning } from '../rates/RateWarning';
import { Card } from '../ui/layout/Card';
import { AppText } from '../ui/text/AppText';

export function TotalCard({ range, spend, picker, onOpenRates, children }) {
  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <View style={styles.figure}>
          <AppText kind="note" color="tertiaryLabel">
            {rangeLabel(range)}
          </AppText>
          <AppText testID="spent-total" kind="total" tabular maxFontSizeMultiplier={1.3}>
            {format.spend(spend)}
          </AppText>
        </View>
        {picker}
      </View>
      <RateWarning missing={spend.missing} onPress={onOpenRates} />
      {children}
      <AppText kind="note" color="tertiaryLabel">
        Height is spend. A full glass is the day with the most drinks.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space[8], padding: space[12] },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space[8],
  },
  figure: { flexShrink: 1 },
});
