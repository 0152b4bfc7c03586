// Rows on one card that fills a screen. It can be long, so only the rows near the view are mounted.
import { FlatList, View } from 'react-native';
import { radii, space } from '../../../theme/metrics';
import { paletteStyles } from '../../../theme/PaletteProvider';
import { useBottomInset } from '../layout/useBottomInset';
import { AppText } from '../text/AppText';

export function CardList({ data, renderRow, emptyText, note, ...props }) {
  const styles = useStyles();
  const paddingBottom = useBottomInset();

  const renderItem = ({ item, index }) => (
    <View
      style={[styles.cell, index === 0 && styles.first, index === data.length - 1 && styles.last]}
    >
      <View style={index === 0 && styles.tucked}>{renderRow(item)}</View>
    </View>
  );
  const empty = (
    <AppText color="secondaryLabel" centred style={styles.empty}>
      {emptyText}
    </AppText>
  );
  const footer = note && (
    <AppText kind="note" color="tertiaryLabel" style={styles.note}>
      {note}
    </AppText>
  );

  return (
    <FlatList
      {...props}
      data={data}
      renderItem={renderItem}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const useStyles = paletteStyles((palette) => ({
  content: { paddingHorizontal: space[16], paddingTop: space[4] },
  cell: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.outline,
  },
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
  // Every row draws a line above itself; this tucks the first one under the card's edge.
  tucked: { marginTop: -1 },
  empty: { paddingVertical: space[32] },
  note: { paddingHorizontal: space[4], paddingVertical: space[8] },
}));
