// A screen's frame: clear of the status bar, with a header above whatever fills it.
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN } from '../../../theme/metrics';
import { paletteStyles } from '../../../theme/PaletteProvider';

export function ScreenFrame({ header, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={[styles.column, { paddingTop: top }]}>
        {header}
        {children}
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  column: { ...COLUMN, flex: 1 },
}));
