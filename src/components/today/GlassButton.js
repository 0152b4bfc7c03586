// The coaster that the glass stands on. A tap logs a drink; holding it opens the quick editor and logs nothing.
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { corner } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { Touch } from '../ui/Touch';
import { useHold } from './useHold';

const ACTIONS = [{ name: 'longpress', label: 'Change this drink first' }];

export function GlassButton({ size, next, onLog, onHold, children }) {
  const styles = useStyles();
  const { gesture, isHeld } = useHold(onHold);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <Touch
          testID="log-glass"
          aria-label={`Log a drink: ${next}`}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={onHold}
          onPress={() => isHeld() || onLog()}
          style={[styles.coaster, { width: size, height: size }]}
        >
          {children}
        </Touch>
      </View>
    </GestureDetector>
  );
}

const useStyles = paletteStyles((palette) => ({
  coaster: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: palette.brandLine,
    backgroundColor: palette.coaster,
  },
}));
