// A day's drinks on one card, above a `footer`. Only the rows in view are mounted.
import { FlatList } from 'react-native';
import { radii, space } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { useBottomInset } from '../ui/layout/useBottomInset';
import { AppText } from '../ui/text/AppText';
import { DrinkRow } from './DrinkRow';

// Most evenings fit. The rest of a long one follows while the screen slides in.
const FIRST_ROWS = 6;

export function DrinkList({ drinks, footer, ...rowProps }) {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + space[12];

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
        <AppText color="secondaryLabel" centred style={styles.empty}>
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
  content: { paddingHorizontal: space[16], paddingTop: space[4] },
  sides: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: palette.outline },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.medium,
    borderTopRightRadius: radii.medium,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.medium,
    borderBottomRightRadius: radii.medium,
  },
  empty: { paddingVertical: space[32] },
  footer: { marginTop: space[16] },
}));
