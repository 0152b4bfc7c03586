// The last 365 days' spend among other things with a price.
import { View } from 'react-native';
import { LADDER_CURRENCY, ladderFor } from '../../journal/figures/ladder';
import { spendIn } from '../../journal/money/spend';
import { yearRange } from '../../journal/time/calendar';
import { format } from '../../lib/locale';
import { RateWarning } from '../rates/RateWarning';
import { ListGroup } from '../ui/lists/ListGroup';
import { ListRow } from '../ui/lists/ListRow';
import { LadderMarker } from './LadderMarker';

const TITLE = 'A year of beer';

export function Ladder({ journal, today, onOpenRates }) {
  const spend = spendIn(journal, yearRange(today));
  const ladder = ladderFor(spend, journal.rates);
  if (!ladder) {
    return (
      <ListGroup title={TITLE}>
        <ListRow
          testID="ladder-prompt"
          label={`Add a ${LADDER_CURRENCY} rate to see what a year would buy`}
          onPress={onOpenRates}
        />
      </ListGroup>
    );
  }

  const rows = ladder.items.map(({ id, label, minor }) => (
    <ListRow
      key={id}
      testID="ladder-item"
      label={label}
      value={format.money(minor, spend.currency)}
    />
  ));
  if (ladder.reached !== null) {
    const marker = <LadderMarker key="marker" spend={spend} isBelowAll={ladder.reached === 0} />;
    rows.splice(ladder.reached, 0, marker);
  }

  return (
    <View>
      <RateWarning testID="ladder-rate-warning" missing={spend.missing} onPress={onOpenRates} />
      <ListGroup
        title={TITLE}
        note="Your last 365 days, among rough prices converted at your dollar rate."
      >
        {rows}
      </ListGroup>
    </View>
  );
}
