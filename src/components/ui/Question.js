// A dialog that asks before something is done. It stays up, and deaf, until `onConfirm` has finished.
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../lib/useAnnouncement';
import { corner, space } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Arriving } from './Arriving';
import { Layer } from './Layer';

export function Question({
  title,
  text,
  confirmLabel,
  cancelLabel = 'Cancel',
  weight = 'final',
  isCancelFirst = false,
  onConfirm,
  onCancel,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isBusy, setBusy] = useState(false);
  useAnnouncement(title);

  async function confirm() {
    setBusy(true);
    await onConfirm();
    setBusy(false);
  }
  const cancel = () => isBusy || onCancel();

  return (
    <Layer onDismiss={cancel}>
      <View style={[styles.room, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <Arriving
          by="rising"
          role="alertdialog"
          aria-modal
          aria-label={title}
          style={styles.dialog}
        >
          <ScrollView contentContainerStyle={styles.content}>
            <AppText role="heading" kind="heading" aria-live="polite">
              {title}
            </AppText>
            <AppText ink="softInk">{text}</AppText>
            <View style={[styles.answers, isCancelFirst && styles.reversed]}>
              <ActionButton
                testID="confirm"
                label={confirmLabel}
                weight={weight}
                disabled={isBusy}
                onPress={confirm}
              />
              <ActionButton testID="cancel" label={cancelLabel} weight="quiet" onPress={cancel} />
            </View>
          </ScrollView>
        </Arriving>
      </View>
    </Layer>
  );
}

const useStyles = paletteStyles((palette) => ({
  room: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.base,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 360,
    borderRadius: corner.large,
    backgroundColor: palette.card,
  },
  content: { gap: space.tight, padding: space.wide },
  answers: { gap: space.tight, marginTop: space.snug },
  reversed: { flexDirection: 'column-reverse' },
}));
