// Rows on one card, with a heading above and a note below.
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { AppText } from './AppText';
import { Panel } from './Panel';

export function ListGroup({ title, note, children }) {
  return (
    <View style={styles.group}>
      {title && (
        <AppText role="heading" aria-level={2} kind="section" ink="faintInk" style={styles.aside}>
          {title}
        </AppText>
      )}
      <Panel>
        <View style={styles.rows}>{children}</View>
      </Panel>
      {note && (
        <AppText kind="note" ink="faintInk" style={styles.aside}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.tight },
  aside: { paddingHorizontal: space.hair },
  // Every row draws a line above itself; this tucks the first one under the card's edge.
  rows: { marginTop: -1 },
});
