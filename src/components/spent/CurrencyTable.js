// What was paid in each currency, as logged.
import { counted } from '../../journal/format';
import { format } from '../../lib/locale';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function CurrencyTable({ totals }) {
  if (totals.length === 0) return null;
  return (
    <ListGroup title="As logged">
      {totals.map(({ currency, count, minor }) => (
        <ListRow
          key={currency}
          testID={`spent-row-${currency}`}
          label={currency}
          detail={counted(count, 'drink')}
          value={format.money(minor, currency)}
        />
      ))}
    </ListGroup>
  );
}
