// Shows a `{ id, kind, text }` toast in the place of a screen's title, clear of the buttons on either
// side of that. A press dismisses it.
import { createContext, use, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, dropShadow, MIN_TOUCH_SIZE, radii, space } from '../../../theme/metrics';
import { paletteStyles } from '../../../theme/PaletteProvider';
import { PressableScale } from '../buttons/PressableScale';
import { Entrance } from '../motion/Entrance';
import { AppIcon } from '../text/AppIcon';
import { AppText } from '../text/AppText';
import { LiveRegion } from '../text/LiveRegion';

const HeightContext = createContext(0);

/** How far a toast reaches below the status bar, so that a title can keep out of its way. */
export const useToastHeight = () => use(HeightContext);

export function ToastHost({ toast, onDismiss, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);

  return (
    <HeightContext value={toast ? Math.max(MIN_TOUCH_SIZE, height) : 0}>
      {children}
      <LiveRegion
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        message={toast?.text}
        messageId={toast?.id}
        style={[styles.slot, { top }]}
      >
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
    </HeightContext>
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
