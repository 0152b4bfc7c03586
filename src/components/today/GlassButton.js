// The glass. A tap logs a drink; holding it opens the quick editor and logs nothing.
import { memo, useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { tick } from '../../lib/haptics';
import { corner, MOVES } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { PintGlass } from '../glass/PintGlass';
import { Touch } from '../ui/Touch';

const HOLD_MS = 450;
const ACTIONS = [{ name: 'longpress', label: 'Change this drink first' }];

export const GlassButton = memo(function GlassButton({ size, level, next, onLog, onHold }) {
  const styles = useStyles();

  // A phone cancels the press when the hold begins; a browser still reports it on release.
  const isHeld = useRef(false);
  const hold = Gesture.LongPress()
    .withTestId('hold-glass')
    .minDuration(HOLD_MS)
    .runOnJS(true)
    .onStart(() => {
      isHeld.current = true;
      tick();
      onHold();
    })
    .onEnd(() => setTimeout(() => (isHeld.current = false), 100));

  return (
    <GestureDetector gesture={hold}>
      <View collapsable={false}>
        <Touch
          testID="log-glass"
          aria-label={`Log a drink: ${next}`}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={onHold}
          onPress={() => isHeld.current || onLog()}
          style={[styles.coaster, { width: size, height: size }]}
        >
          <PintGlass level={level} height={Math.round(size * 0.74)} />
        </Touch>
      </View>
    </GestureDetector>
  );
});

const useStyles = paletteStyles((palette) => ({
  coaster: {
    ...MOVES,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: palette.brandLine,
    backgroundColor: palette.brandWash,
  },
}));
