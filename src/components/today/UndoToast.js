// What was just logged, with Undo and a line that runs down with its time. It has a place of its own
// below the screen's content, so it covers nothing.
import { memo, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useAnnouncement } from '../../lib/useAnnouncement';
import { corner, MOVES, space, TARGET } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { AppText } from '../ui/AppText';
import { Arriving } from '../ui/Arriving';
import { Touch } from '../ui/Touch';
import { useBottomClearance } from '../ui/useBottomClearance';

const UndoButton = memo(function UndoButton({ onPress }) {
  const styles = useStyles();
  return (
    <Touch testID="undo" onPress={onPress} style={styles.undo}>
      <AppText kind="strong" ink="brandInk">
        Undo
      </AppText>
    </Touch>
  );
});

export function UndoToast({ drinkId, text, duration, onUndo }) {
  const styles = useStyles();
  const marginBottom = useBottomClearance() + space.tight;
  useAnnouncement(text, drinkId);

  const left = useSharedValue(0);
  useEffect(() => {
    left.set(1);
    if (drinkId) left.set(withTiming(0, { duration, easing: Easing.linear }));
  }, [drinkId, duration, left]);
  const running = useAnimatedStyle(() => ({ transform: [{ scaleX: left.get() }] }));

  return (
    <View aria-live="polite" style={[styles.slot, { marginBottom }]}>
      {drinkId && (
        <Arriving rise={8} style={styles.toast}>
          {/* The key makes a second, identical drink news to a screen reader. */}
          <AppText key={drinkId} kind="small" style={styles.text}>
            {text}
          </AppText>
          <UndoButton onPress={onUndo} />
          <Animated.View style={[styles.timer, running]} />
        </Arriving>
      )}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  slot: { minHeight: TARGET + 4, marginHorizontal: space.base },
  toast: {
    flexGrow: 1,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: corner.medium,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  text: { flex: 1, alignSelf: 'center', paddingLeft: space.base, paddingVertical: space.hair },
  undo: { minHeight: TARGET, justifyContent: 'center', paddingHorizontal: space.base },
  timer: {
    ...MOVES,
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    transformOrigin: 'left',
    backgroundColor: palette.brand,
    pointerEvents: 'none',
  },
}));
