// A period's converted total, with the choice of currency, above its chart.
import { StyleSheet, View } from 'react-native';
import { rangeLabel } from '../../journal/dateLabels';
import { format } from '../../lib/locale';
import { space } from '../../theme/metrics';
import { RateWarning } from '../rates/RateWarning';
import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';

export function TotalCard({ range, spend, picker, onOpenRates, children }) {
  return (
    <Panel style={styles.card}>
      <View style={styles.head}>
        <View style={styles.figure}>
          <AppText kind="note" ink="faintInk">
            {rangeLabel(range)}
          </AppText>
          <AppText testID="spent-total" kind="total" figure maxFontSizeMultiplier={1.3}>
            {format.spend(spend)}
          </AppText>
        </View>
        {picker}
      </View>
      <RateWarning missing={spend.missing} onPress={onOpenRates} />
      {children}
      <AppText kind="note" ink="faintInk">
        Height is spend. A full glass is the day with the most drinks.
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.tight, padding: space.snug },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.tight,
  },
  figure: { flexShrink: 1 },
});
