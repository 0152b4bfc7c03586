// One line that shrinks to the width it is given, so that a figure is never cut or broken.
import { AppText } from './AppText';

export function FittedText(props) {
  return <AppText {...props} numberOfLines={1} adjustsFontSizeToFit />;
}
