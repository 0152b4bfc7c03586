// One line that shrinks to the width it is given, so that a figure is never cut or broken. It keeps
// its height when it is shrunk or empty, so nothing around it moves.
import { StyleSheet, useWindowDimensions } from 'react-native';
import { typography } from '../../../theme/typography';
import { AppText } from './AppText';

// A little over Inter's own, or the text would shrink to fit the height too.
const LINE_HEIGHT = 1.25;

export function FittedText({ kind = 'body', style, ...props }) {
  const scale = Math.min(useWindowDimensions().fontScale, props.maxFontSizeMultiplier ?? Infinity);
  const height = Math.ceil(typography[kind].fontSize * scale * LINE_HEIGHT) + 1;
  return (
    <AppText
      {...props}
      kind={kind}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.line, { height }, style]}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, includeFontPadding: false, textAlignVertical: 'center' },
});
