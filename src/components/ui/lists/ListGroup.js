// Rows on one card, with a heading above and a note below.
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme/metrics';
import { Card } from '../layout/Card';
import { AppText } from '../text/AppText';

export function ListGroup({ testID, title, note, children }) {
  return (
    <View testID={testID} style={styles.group}>
      {title && (
        <AppText
          role="heading"
          aria-level={2}
          kind="section"
          color="tertiaryLabel"
          style={styles.aside}
        >
          {title}
        </AppText>
      )}
      <Card>
        <View style={styles.rows}>{children}</View>
      </Card>
      {note && (
        <AppText kind="note" color="tertiaryLabel" style={styles.aside}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space[8] },
  aside: { paddingHorizontal: space[4] },
  // Every row draws a line above itself; this tucks the first one under the card's edge.
  rows: { marginTop: -1 },
});
