// One month of a year, with its drinks and its spend.
import { View } from 'react-native';
import { joinWithDots, pluralise, rateWarningText } from '../../journal/format';
import { monthLabel, shortMonthLabel } from '../../journal/time/dateLabels';
import { format } from '../../lib/locale';
import { DISABLED, radii, space } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { PressableScale } from '../ui/buttons/PressableScale';
import { AppIcon } from '../ui/text/AppIcon';
import { AppText } from '../ui/text/AppText';
import { FittedText } from '../ui/text/FittedText';
import { useLargeText } from '../ui/text/useLargeText';

export function MonthTile({ month, figures: { count, spend }, isAhead, onPress }) {
  const styles = useStyles();
  const width = useLargeText() ? '40%' : '30%';
  const isClosed = isAhead && count === 0;
  const lacksRate = spend.missing.length > 0;
  const [drinks, amount] = isClosed ? [] : [pluralise(count, 'drink'), format.spend(spend)];

  return (
    <PressableScale
      testID={`month-${month}`}
      aria-label={joinWithDots(
        monthLabel(month),
        drinks,
        amount,
        lacksRate && rateWarningText(spend.missing),
      )}
      disabled={isClosed}
      onPress={onPress}
      style={[styles.tile, { width }, isClosed && DISABLED]}
    >
      <AppText kind="strong" centred>
        {shortMonthLabel(month)}
      </AppText>
      <FittedText kind="note" color="secondaryLabel" centred>
        {drinks}
      </FittedText>
      <View style={styles.amount}>
        {lacksRate && <AppIcon name="swap-horizontal" size={12} color="brandLabel" />}
        <FittedText kind="note" color={lacksRate ? 'brandLabel' : 'secondaryLabel'} tabular>
          {amount}
        </FittedText>
      </View>
    </PressableScale>
  );
}

const useStyles = paletteStyles((palette) => ({
  amount: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space[4] },
  tile: {
    flexGrow: 1,
    gap: 2,
    paddingVertical: space[8],
    paddingHorizontal: space[4],
    borderRadius: radii.medium,
    backgroundColor: palette.muted,
  },
}));
