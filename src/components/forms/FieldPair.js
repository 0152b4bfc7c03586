// Two fields side by side, or one above the other when the phone's text is large.
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../theme/metrics';

export function FieldPair({ children: [first, second] }) {
  const isStacked = useWindowDimensions().fontScale > 1.3;
  return (
    <View style={[styles.pair, !isStacked && styles.row]}>
      <View style={!isStacked && styles.half}>{first}</View>
      <View style={!isStacked && styles.half}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: space[8] },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
});
