// A row as high as one line of a `kind` of text, whether it is empty, full or shrunk to fit. What is
// laid out around it then never moves.
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

export function FixedLine({ kind, maxFontSizeMultiplier, style, children }) {
  return (
    <View style={[styles.line, style]}>
      <AppText aria-hidden kind={kind} maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {'\u200B'}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});
