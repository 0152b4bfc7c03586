// One line that shrinks to the width it is given, so that a figure is never cut or broken.
import { AppText } from './AppText';

const SHRINKS = { flexShrink: 1 };

export function FittedText({ style, ...props }) {
  return <AppText {...props} numberOfLines={1} adjustsFontSizeToFit style={[SHRINKS, style]} />;
}
