// One line that shrinks to the width it is given, so that a figure is never cut or broken. It keeps
// its height when it is shrunk or empty, so nothing around it moves.
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { typography } from '../../../theme/typography';
import { AppText } from './AppText';

// A little over Inter's own, or the text would shrink to fit the height too.
const LINE_HEIGHT = 1.25;

export function FittedText({ kind = 'body', style, ...props }) {
  const scale = Math.min(useWindowDimensions().fontScale, props.maxFontSizeMultiplier ?? Infinity);
  const lineHeight = typography[kind].fontSize * LINE_HEIGHT;
  const height = Math.ceil(lineHeight * scale) + 1;
  // iOS ignores `textAlignVertical` and draws from the top, so only a line of a set height keeps
  // shrunk text from riding up.
  const box = Platform.OS === 'ios' ? { height, lineHeight } : { height };
  return (
    <AppText
      {...props}
      kind={kind}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.line, box, style]}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, includeFontPadding: false, textAlignVertical: 'center' },
});
