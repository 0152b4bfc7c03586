// One currency in the rates editor.
import { View } from 'react-native';
import { quoteOf } from '../../journal/money/rateRows';
import { isStale } from '../../journal/money/rates';
import { dateLabel } from '../../journal/time/dateLabels';
import { wallDay } from '../../journal/time/timestamps';
import { radii, space } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { ListRow } from '../ui/lists/ListRow';
import { AppText } from '../ui/text/AppText';
import { equation, preview } from './rateLabels';

export function RateRow({ row, today, onPress }) {
  const styles = useStyles();
  const { currency, link, isSwapped, isWorkedOut } = row;
  const testID = `rate-row-${currency}`;
  if (!link)
    return <ListRow testID={testID} label={currency} value="Add a rate" onPress={onPress} />;

  return (
    <ListRow testID={testID} label={equation(quoteOf(row, isSwapped))} onPress={onPress}>
      <AppText kind="note" color="secondaryLabel">
        {preview(row, link)}
      </AppText>
      {isWorkedOut && (
        <AppText kind="note" color="tertiaryLabel">
          {`From ${link.path.map(equation).join(' and ')}`}
        </AppText>
      )}
      <View style={styles.dated}>
        <AppText kind="note" color="tertiaryLabel">
          {`Updated ${dateLabel(wallDay(link.updatedAt))}`}
        </AppText>
        {isStale(link, today) && (
          <AppText kind="note" color="brandLabel" style={styles.tag}>
            stale
          </AppText>
        )}
      </View>
    </ListRow>
  );
}

const useStyles = paletteStyles((palette) => ({
  dated: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space[8] },
  tag: {
    paddingHorizontal: space[8],
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: palette.brandOutline,
  },
}));
