// One currency in the rates editor.
import { View } from 'react-native';
import { dateLabel } from '../../journal/dateLabels';
import { isStale } from '../../journal/rates';
import { wallDay } from '../../journal/stamps';
import { corner, space } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { equation, preview, recordEquation } from './rateWords';

export function RateRow({ row, today, onPress }) {
  const styles = useStyles();
  const { currency, link, rate, isWorkedOut } = row;
  const testID = `rate-row-${currency}`;
  if (!link)
    return <ListRow testID={testID} label={currency} value="Add a rate" onPress={onPress} />;

  return (
    <ListRow testID={testID} label={equation(row, rate)} onPress={onPress}>
      <AppText kind="note" ink="softInk">
        {preview(row, link)}
      </AppText>
      {isWorkedOut && (
        <AppText kind="note" ink="faintInk">
          {`From ${link.parts.map(recordEquation).join(' and ')}`}
        </AppText>
      )}
      <View style={styles.dated}>
        <AppText kind="note" ink="faintInk">
          {`Updated ${dateLabel(wallDay(link.updatedAt))}`}
        </AppText>
        {isStale(link, today) && (
          <AppText kind="note" ink="brandInk" style={styles.tag}>
            stale
          </AppText>
        )}
      </View>
    </ListRow>
  );
}

const useStyles = paletteStyles((palette) => ({
  dated: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.tight },
  tag: {
    paddingHorizontal: space.tight,
    borderRadius: corner.small,
    borderWidth: 1,
    borderColor: palette.brandLine,
  },
}));
