// A day's drinks on one card, above a `footer`. Only the rows in view are mounted.
import { FlatList, View } from 'react-native';
import { corner, space } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { AppText } from '../ui/AppText';
import { useBottomClearance } from '../ui/useBottomClearance';
import { DrinkRow } from './DrinkRow';

export function DrinkList({ drinks, footer, ...rowProps }) {
  const styles = useStyles();
  const paddingBottom = useBottomClearance() + space.snug;

  const renderDrink = ({ item, index }) => (
    <View
      style={[
        styles.sides,
        index === 0 && styles.first,
        index === drinks.length - 1 && styles.last,
      ]}
    >
      <View style={index === 0 && styles.tucked}>
        <DrinkRow drink={item} {...rowProps} />
      </View>
    </View>
  );

  return (
    <FlatList
      data={drinks}
      renderItem={renderDrink}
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
  sides: { overflow: 'hidden', borderLeftWidth: 1, borderRightWidth: 1, borderColor: palette.line },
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
  tucked: { marginTop: -1 },
  empty: { paddingVertical: space.vast },
  footer: { marginTop: space.base },
}));
