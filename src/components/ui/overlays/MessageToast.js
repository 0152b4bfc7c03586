// Shows a `{ id, kind, text }` toast over a screen's title, clear of the buttons on either side of
// that. A press dismisses it.
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, dropShadow, MIN_TOUCH_SIZE, radii, space } from '../../../theme/metrics';
import { paletteStyles } from '../../../theme/PaletteProvider';
import { PressableScale } from '../buttons/PressableScale';
import { Entrance } from '../motion/Entrance';
import { AppIcon } from '../text/AppIcon';
import { AppText } from '../text/AppText';
import { LiveRegion } from '../text/LiveRegion';

export function MessageToast({ toast, onDismiss }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();

  return (
    <LiveRegion message={toast?.text} messageId={toast?.id} style={[styles.slot, { top }]}>
      {toast && (
        <Entrance key={toast.id} type="drop">
          <PressableScale
            accessibilityHint="Dismisses this message"
            onPress={onDismiss}
            style={styles.toast}
          >
            <AppText
              testID={`${toast.kind}-toast`}
              kind="small"
              maxFontSizeMultiplier={1.5}
              color="background"
              style={styles.text}
            >
              {toast.text}
            </AppText>
            <AppIcon name="close" size={18} color="background" />
          </PressableScale>
        </Entrance>
      )}
    </LiveRegion>
  );
}

const useStyles = paletteStyles((palette) => ({
  slot: {
    ...COLUMN,
    position: 'absolute',
    paddingTop: space[4],
    paddingHorizontal: MIN_TOUCH_SIZE + space[8],
    pointerEvents: 'box-none',
  },
  toast: {
    ...dropShadow(palette),
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[4],
    padding: space[8],
    paddingLeft: space[12],
    borderRadius: radii.medium,
    backgroundColor: palette.label,
  },
  text: { flex: 1 },
}));
