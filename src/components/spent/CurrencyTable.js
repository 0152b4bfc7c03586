// What was paid in each currency, as logged, with what a foreign one converts to.
import { StyleSheet } from 'react-native';
import { inline, pluralise } from '../../journal/format';
import { convertTotals } from '../../journal/money/spend';
import { format } from '../../lib/locale';
import { ListGroup } from '../ui/lists/ListGroup';
import { ListRow } from '../ui/lists/ListRow';
import { FittedText } from '../ui/text/FittedText';

export function CurrencyTable({ totals, journal }) {
  if (totals.length === 0) return null;

  function renderRow(total) {
    const { currency, count, minor } = total;
    const converted = convertTotals([total], journal);
    return (
      <ListRow
        key={currency}
        testID={`spent-row-${currency}`}
        label={currency}
        detail={pluralise(count, 'drink')}
        value={format.money(minor, currency)}
      >
        {currency !== converted.currency && minor > 0 && converted.minor !== null && (
          <FittedText kind="note" color="tertiaryLabel" tabular style={styles.converted}>
            {`≈ ${inline(format.spend(converted))}`}
          </FittedText>
        )}
      </ListRow>
    );
  }

  return <ListGroup title="As logged">{totals.map(renderRow)}</ListGroup>;
}

const styles = StyleSheet.create({ converted: { textAlign: 'right' } });
