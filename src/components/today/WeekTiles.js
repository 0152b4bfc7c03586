// The week so far. Its spend leads to Spent, and the rest to the weeks before it. The intention is
// only ever a pair of numbers, in the same colour on either side of it.
import { StyleSheet, View } from 'react-native';
import { nounFor } from '../../journal/format';
import { format } from '../../lib/locale';
import { MIN_TOUCH_SIZE, space } from '../../theme/metrics';
import { RateWarning } from '../rates/RateWarning';
import { PressableHighlight } from '../ui/buttons/PressableHighlight';
import { AppIcon } from '../ui/text/AppIcon';
import { AppText } from '../ui/text/AppText';
import { FittedText } from '../ui/text/FittedText';
import { FigureTile } from './FigureTile';

export function WeekTiles({ week, intention, isCompact, onOpenWeeks, onOpenSpent, onOpenRates }) {
  const { count, spend, quietDays } = week;
  return (
    <View>
      <View style={styles.head}>
        <PressableHighlight
          testID="open-weeks"
          accessibilityHint="Opens earlier weeks"
          dims
          onPress={onOpenWeeks}
          style={styles.link}
        >
          <AppText kind="section" color="tertiaryLabel">
            This week
          </AppText>
          <AppIcon name="chevron-forward" size={13} color="tertiaryLabel" />
        </PressableHighlight>
        {intention !== null && (
          <FittedText testID="week-intention" kind="small" color="secondaryLabel" tabular>
            {`${count} of ${intention}`}
          </FittedText>
        )}
      </View>
      <View style={styles.tiles}>
        <FigureTile
          testID="week-count"
          icon="beer-outline"
          figure={count}
          label={nounFor(count, 'Drink')}
          isCompact={isCompact}
          onPress={onOpenWeeks}
        />
        <FigureTile
          testID="week-spend"
          icon="wallet-outline"
          figure={format.spend(spend)}
          label="Spent"
          isCompact={isCompact}
          onPress={onOpenSpent}
        />
        <FigureTile
          testID="week-quiet"
          icon="moon-outline"
          figure={quietDays}
          label={nounFor(quietDays, 'Quiet day')}
          isCompact={isCompact}
          onPress={onOpenWeeks}
        />
      </View>
      <RateWarning
        missing={spend.missing}
        keepsItsPlace
        onPress={onOpenRates}
        style={styles.warning}
      />
    </View>
  );
}

// The targets of the heading and the warning are taller than their words, and overlap their neighbours.
const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -space[4],
    marginBottom: -space[8],
    paddingHorizontal: space[4],
  },
  link: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: space[4] },
  tiles: { flexDirection: 'row', gap: space[8] },
  warning: { marginTop: -space[16], paddingTop: space[16], paddingHorizontal: space[4] },
});
