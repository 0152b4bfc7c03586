// The last 365 days' spend among other things with a price.
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { LADDER_CURRENCY, ladderFor } from '../../journal/figures/ladder';
import { rangeFigures } from '../../journal/figures/rangeFigures';
import { last365Days } from '../../journal/time/calendar';
import { format } from '../../lib/locale';
import { space } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { SmallGlasses } from '../glass/SmallGlasses';
import { RateWarning } from '../rates/RateWarning';
import { ListGroup } from '../ui/lists/ListGroup';
import { ListRow } from '../ui/lists/ListRow';
import { AppIcon } from '../ui/text/AppIcon';
import { AppText } from '../ui/text/AppText';
import { FittedText } from '../ui/text/FittedText';
import { LadderRung } from './LadderRung';

const TITLE = 'A year of beer';

const ICONS = {
  bus: 'bus',
  cinema: 'film',
  pizza: 'pizza',
  trainers: 'footsteps',
  bicycle: 'bicycle',
  camping: 'bonfire',
  subscriptions: 'musical-notes',
  console: 'game-controller',
  gym: 'barbell',
  espresso: 'cafe',
  tokyo: 'airplane',
  scooter: 'speedometer',
  world: 'earth',
  sailboat: 'boat',
  car: 'car',
  space: 'rocket',
};

const MARKER_GLASS = (
  <Svg width={20} height={20}>
    <SmallGlasses glasses={[{ x: 10, y: 10, fill: 0.8 }]} scale={0.85} />
  </Svg>
);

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

  const rungs = ladder.items.map(({ id, label, minor, decimals }) => (
    <LadderRung
      key={id}
      picture={<AppIcon name={`${ICONS[id]}-outline`} size={17} />}
      label={label}
      amount={format.money(minor, spend.currency, decimals)}
    />
  ));
  const marker = (
    <LadderRung
      key="marker"
      isMarker
      picture={MARKER_GLASS}
      label={ladder.reached === 0 ? 'You are here, below a bus ticket' : 'You are here'}
      // An amount that leaves a currency out stands only beside its warning, above the ladder.
      amount={spend.missing.length === 0 && format.spend(spend)}
    />
  );
  if (ladder.reached !== null) rungs.splice(ladder.reached, 0, marker);
  const conversion = spend.currency === LADDER_CURRENCY ? '' : ', converted at your dollar rate';

  return (
    <ListGroup title={TITLE} note={`These are rough prices${conversion}.`}>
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
      {rungs}
    </ListGroup>
  );
}

const useStyles = paletteStyles((palette) => ({
  headline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space[4] },
  summary: { padding: space[12], borderBottomWidth: 1, borderColor: palette.outline },
}));
