// Two fields side by side, or one above the other when the phone's text is large.
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { useLargeText } from '../ui/text/useLargeText';

export function FieldPair({ children: [first, second] }) {
  const isStacked = useLargeText();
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
