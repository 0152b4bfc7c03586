// A day's drinks on one card, above a `footer`. Only the rows in view are mounted.
import { FlatList } from 'react-native';
import { corner, space } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { AppText } from '../ui/AppText';
import { useBottomClearance } from '../ui/useBottomClearance';
import { DrinkRow } from './DrinkRow';

// Most evenings fit. The rest of a long one follows while the screen slides in.
const FIRST_ROWS = 6;

export function DrinkList({ drinks, footer, ...rowProps }) {
  const styles = useStyles();
  const paddingBottom = useBottomClearance() + space.snug;

  const renderDrink = ({ item, index }) => (
    <DrinkRow
      {...rowProps}
      drink={item}
      isFirst={index === 0}
      style={[
        styles.sides,
        index === 0 && styles.first,
        index === drinks.length - 1 && styles.last,
      ]}
    />
  );

  return (
    <FlatList
      data={drinks}
      renderItem={renderDrink}
      initialNumToRender={FIRST_ROWS}
      ListEmptyComponent={
        <AppText ink="softInk" centred style={styles.empty}>
          No drinks on this day
        </AppText>
      }
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const useStyles = paletteStyles((palette) => ({
  content: { paddingHorizontal: space.base, paddingTop: space.hair },
  sides: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: palette.line },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: corner.medium,
    borderTopRightRadius: corner.medium,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: corner.medium,
    borderBottomRightRadius: corner.medium,
  },
  empty: { paddingVertical: space.vast },
  footer: { marginTop: space.base },
}));
