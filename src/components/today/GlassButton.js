// The coaster that the glass stands on, as large as the room that it is given, up to `largest`. A tap
// logs a drink; holding it opens the quick editor and logs nothing.
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { swallowClick } from '../../lib/swallowClick';
import { radii } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { PressableScale } from '../ui/buttons/PressableScale';
import { useLongPress } from './useLongPress';

const SMALLEST = 120;
const ACTIONS = [{ name: 'longpress', label: 'Change this drink first' }];

export function GlassButton({ largest, next, onLog, onLongPress, style, children }) {
  const styles = useStyles();
  const { gesture, isHeld } = useLongPress(onLongPress);

  return (
    <View style={[styles.room, { width: largest }, style]}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onTouchEnd={(event) => isHeld() && swallowClick(event)}
          style={[styles.square, { maxWidth: largest, maxHeight: largest }]}
        >
          <PressableScale
            testID="log-glass"
            repeatable
            aria-label={`Log a drink: ${next}`}
            accessibilityActions={ACTIONS}
            onAccessibilityAction={onLongPress}
            onPress={() => isHeld() || onLog()}
            style={[StyleSheet.absoluteFill, styles.coaster]}
          >
            {children}
          </PressableScale>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  room: { minHeight: SMALLEST, alignItems: 'center', justifyContent: 'center' },
  square: { position: 'absolute', height: '100%', aspectRatio: 1 },
  coaster: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: palette.brandOutline,
    backgroundColor: palette.coaster,
  },
}));
