// What was just logged, with Undo and a line that runs down with its time. It has a place of its own
// below the screen's content, so it covers nothing.
import { isMotionReduced } from '../../lib/reducedMotion';
import { MIN_TOUCH_SIZE, radii, space } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { PressableScale } from '../ui/buttons/PressableScale';
import { useBottomInset } from '../ui/layout/useBottomInset';
import { Entrance } from '../ui/motion/Entrance';
import { AppText } from '../ui/text/AppText';
import { FittedText } from '../ui/text/FittedText';
import { LiveRegion } from '../ui/text/LiveRegion';
import { Countdown } from './Countdown';

export function UndoToast({ drinkId, text, endsAt, duration, isInSight, onUndo }) {
  const styles = useStyles();
  const marginBottom = useBottomInset() + space[8];
  // Out of sight, a browser would hold the line back and then start it afresh.
  const isCounting = isInSight && !isMotionReduced();

  return (
    <LiveRegion message={text} messageId={drinkId} style={[styles.slot, { marginBottom }]}>
      {drinkId && (
        <Entrance type="rise" style={styles.toast}>
          {/* The key makes a second, identical drink news to a screen reader. */}
          <FittedText key={drinkId} kind="small" style={styles.text}>
            {text}
          </FittedText>
          <PressableScale testID="undo" onPress={onUndo} style={styles.undo}>
            <AppText kind="strong" color="brandLabel" maxFontSizeMultiplier={2}>
              Undo
            </AppText>
          </PressableScale>
          {isCounting && <Countdown key={endsAt} endsAt={endsAt} duration={duration} />}
        </Entrance>
      )}
    </LiveRegion>
  );
}

const useStyles = paletteStyles((palette) => ({
  slot: { height: MIN_TOUCH_SIZE + 4, marginHorizontal: space[16] },
  toast: {
    flexGrow: 1,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  text: { flex: 1, alignSelf: 'center', marginLeft: space[12] },
  undo: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingLeft: space[8],
    paddingRight: space[12],
  },
}));
