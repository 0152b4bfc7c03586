// What was paid in each currency, as logged.
import { pluralise } from '../../journal/format';
import { format } from '../../lib/locale';
import { ListGroup } from '../ui/lists/ListGroup';
import { ListRow } from '../ui/lists/ListRow';

export function CurrencyTable({ totals }) {
  if (totals.length === 0) return null;
  return (
    <ListGroup title="As logged">
      {totals.map(({ currency, count, minor }) => (
        <ListRow
          key={currency}
          testID={`spent-row-${currency}`}
          label={currency}
          detail={pluralise(count, 'drink')}
          value={format.money(minor, currency)}
        />
      ))}
    </ListGroup>
  );
}
