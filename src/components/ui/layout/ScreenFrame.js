// A screen's frame: clear of the status bar, with a header and a footer around whatever fills it.
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN } from '../../../theme/metrics';
import { paletteStyles } from '../../../theme/PaletteProvider';
import { Footer } from './Footer';

export function ScreenFrame({ header, footer, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={[styles.column, { paddingTop: top }]}>
        {header}
        {children}
        {footer && <Footer>{footer}</Footer>}
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  column: { ...COLUMN, flex: 1 },
}));
