// A period's converted total, with the choice of currency, between its `heading` and its chart.
import { StyleSheet, View } from 'react-native';
import { format } from '../../lib/locale';
import { space } from '../../theme/metrics';
import { RateWarning } from '../rates/RateWarning';
import { Card } from '../ui/layout/Card';
import { FittedText } from '../ui/text/FittedText';

export function TotalCard({ heading, spend, picker, onOpenRates, children }) {
  return (
    <Card>
      {heading}
      <View style={styles.body}>
        <View style={styles.line}>
          <FittedText testID="spent-total" kind="total" tabular style={styles.total}>
            {format.spend(spend)}
          </FittedText>
          {picker}
        </View>
        <RateWarning missing={spend.missing} onPress={onOpenRates} />
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: space[4], padding: space[12], paddingTop: 0 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space[8] },
  // Large text sends the picker to a line of its own.
  total: { flexGrow: 1, width: '60%' },
});
