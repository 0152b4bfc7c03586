// The last 365 days' spend among other things with a price.
import { View } from 'react-native';
import { LADDER_CURRENCY, ladderFor } from '../../journal/figures/ladder';
import { rangeFigures } from '../../journal/figures/rangeFigures';
import { last365Days } from '../../journal/time/calendar';
import { format } from '../../lib/locale';
import { space } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { RateWarning } from '../rates/RateWarning';
import { ListGroup } from '../ui/lists/ListGroup';
import { ListRow } from '../ui/lists/ListRow';
import { AppText } from '../ui/text/AppText';
import { FittedText } from '../ui/text/FittedText';
import { LadderMarker } from './LadderMarker';

const TITLE = 'A year of beer';

export function Ladder({ journal, today, onOpenRates }) {
  const styles = useStyles();
  const { spend } = rangeFigures(journal, last365Days(today), today);
  const ladder = ladderFor(spend, journal.rates);
  if (!ladder) {
    return (
      <ListGroup title={TITLE}>
        <ListRow
          testID="ladder-prompt"
          label={`Add a ${LADDER_CURRENCY} rate to see what a year would buy`}
          note="The things that it is compared with are priced in US dollars."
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
    <ListGroup title={TITLE} note="These are rough prices, converted at your dollar rate.">
      <View style={styles.summary}>
        <View testID="ladder-summary" accessible>
          <View style={styles.headline}>
            <FittedText kind="strong">{`${format.spend(spend)} `}</FittedText>
            <AppText kind="strong">in the last 365 days</AppText>
          </View>
          <AppText kind="note" color="secondaryLabel">
            {ladder.place}
          </AppText>
        </View>
        <RateWarning testID="ladder-rate-warning" missing={spend.missing} onPress={onOpenRates} />
      </View>
      {rows}
    </ListGroup>
  );
}

const useStyles = paletteStyles((palette) => ({
  headline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space[4] },
  summary: { padding: space[12], backgroundColor: palette.brandTint },
}));
