// A pair's rate, with what it makes of an amount, where it comes from and how old it is.
import { View } from 'react-native';
import { rateRow } from '../../journal/money/rateRows';
import { isStale } from '../../journal/money/rates';
import { dateLabel } from '../../journal/time/dateLabels';
import { wallDay } from '../../journal/time/timestamps';
import { radii, space } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { ListRow } from '../ui/lists/ListRow';
import { AppText } from '../ui/text/AppText';
import { equation, preview } from './rateLabels';

export function RateRow({ testID, journal, pair, today, onOpen }) {
  const styles = useStyles();
  const row = rateRow(journal, pair);
  const { currency, link, record, quote } = row;
  const open = () => onOpen(row);
  if (!link) return <ListRow testID={testID} label={currency} value="Add a rate" onPress={open} />;

  return (
    <ListRow testID={testID} label={equation(quote)} onPress={open}>
      <AppText kind="note" color="secondaryLabel">
        {preview(row, link)}
      </AppText>
      {!record && (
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
