// A dialog that asks before something is done. It stays up, and deaf, until `onConfirm` has finished.
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../../lib/useAnnouncement';
import { radii, space } from '../../../theme/metrics';
import { paletteStyles } from '../../../theme/PaletteProvider';
import { ActionButton } from '../buttons/ActionButton';
import { Entrance } from '../motion/Entrance';
import { AppText } from '../text/AppText';
import { Overlay } from './Overlay';

export function ConfirmDialog({
  title,
  text,
  confirmLabel,
  cancelLabel = 'Cancel',
  kind = 'destructive',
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
    <Overlay onDismiss={cancel}>
      <View style={[styles.room, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <Entrance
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
            <AppText color="secondaryLabel">{text}</AppText>
            <View style={[styles.answers, isCancelFirst && styles.reversed]}>
              <ActionButton
                testID="confirm"
                label={confirmLabel}
                kind={kind}
                disabled={isBusy}
                onPress={confirm}
              />
              <ActionButton testID="cancel" label={cancelLabel} kind="secondary" onPress={cancel} />
            </View>
          </ScrollView>
        </Entrance>
      </View>
    </Overlay>
  );
}

const useStyles = paletteStyles((palette) => ({
  room: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space[16],
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 360,
    borderRadius: radii.large,
    backgroundColor: palette.card,
  },
  content: { gap: space[8], padding: space[24] },
  answers: { gap: space[8], marginTop: space[12] },
  reversed: { flexDirection: 'column-reverse' },
}));
