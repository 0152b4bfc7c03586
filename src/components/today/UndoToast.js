// What was just logged, with Undo and a line that runs down with its time. It has a place of its own
// below the screen's content, so it covers nothing.
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useAnnouncement } from '../../lib/useAnnouncement';
import { corner, space, TARGET } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { AppText } from '../ui/AppText';
import { Arriving } from '../ui/Arriving';
import { Touch } from '../ui/Touch';
import { useBottomClearance } from '../ui/useBottomClearance';
import { Countdown } from './Countdown';

export function UndoToast({ drinkId, text, endsAt, duration, isInSight, onUndo }) {
  const styles = useStyles();
  const marginBottom = useBottomClearance() + space.tight;
  // Out of sight, a browser would hold the line back and then start it afresh.
  const isCounting = !useReducedMotion() && isInSight;
  useAnnouncement(text, drinkId);

  return (
    <View aria-live="polite" style={[styles.slot, { marginBottom }]}>
      {drinkId && (
        <Arriving by="rising" style={styles.toast}>
          {/* The key makes a second, identical drink news to a screen reader. */}
          <AppText key={drinkId} kind="small" style={styles.text}>
            {text}
          </AppText>
          <Touch testID="undo" onPress={onUndo} style={styles.undo}>
            <AppText kind="strong" ink="brandInk">
              Undo
            </AppText>
          </Touch>
          {isCounting && <Countdown key={endsAt} endsAt={endsAt} duration={duration} />}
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
}));
