// Fields side by side, as far as the phone's width and the size of its text allow.
import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../theme/metrics';

/** Each child needs at least its one of the `widths`, and grows in proportion. */
export function FieldRow({ widths, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(children, (child, index) => (
        <View style={{ flexGrow: widths[index], flexShrink: 1, width: widths[index] * fontScale }}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space[8] },
});
