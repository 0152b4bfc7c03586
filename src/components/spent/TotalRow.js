// A total in one currency: its drinks and what was paid, with what a foreign one converts to beneath.
import { StyleSheet, View } from 'react-native';
import { inline, joinWithDots, pluralise } from '../../journal/format';
import { format } from '../../lib/locale';
import { space } from '../../theme/metrics';
import { ListRow } from '../ui/lists/ListRow';
import { AppText } from '../ui/text/AppText';
import { FittedText } from '../ui/text/FittedText';

export function TotalRow({ title, remark, total, displayCurrency, ...props }) {
  const { currency, count, minor, converted } = total;
  return (
    <ListRow {...props}>
      <View style={styles.columns}>
        <View style={styles.column}>
          <AppText kind="strong">{title}</AppText>
          <AppText kind="note" color="tertiaryLabel">
            {joinWithDots(pluralise(count, 'drink'), remark)}
          </AppText>
        </View>
        <View style={[styles.column, styles.amounts]}>
          <FittedText tabular style={styles.amount}>
            {format.money(minor, currency)}
          </FittedText>
          {currency !== displayCurrency && minor > 0 && (
            <FittedText kind="note" color="tertiaryLabel" tabular style={styles.amount}>
              {converted === null
                ? 'No rate'
                : `≈ ${inline(format.money(converted, displayCurrency))}`}
            </FittedText>
          )}
        </View>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space[8] },
  column: { maxWidth: '100%', gap: 2 },
  amounts: { flexGrow: 1 },
  amount: { textAlign: 'right' },
});
