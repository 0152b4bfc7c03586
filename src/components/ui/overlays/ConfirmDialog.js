// A dialog that asks before something is done. It stays up, and busy, until `onConfirm` has finished.
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, space } from '../../../theme/metrics';
import { paletteStyles } from '../../../theme/PaletteProvider';
import { ActionButton } from '../buttons/ActionButton';
import { AppText } from '../text/AppText';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';

/** `children` stand between the text and the answers, which run in the flex `direction`, confirm first. */
export function ConfirmDialog({
  title,
  text,
  confirmLabel,
  cancelLabel = 'Cancel',
  kind = 'destructive',
  direction = 'column',
  onConfirm,
  onCancel,
  children,
}) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [isBusy, setBusy] = useState(false);
  const answer = direction !== 'column' && { isInRow: true, style: styles.half };

  async function confirm() {
    setBusy(true);
    await onConfirm();
    setBusy(false);
  }

  return (
    <Overlay
      entrance="rise"
      style={[styles.frame, { marginTop: top + space[16], marginBottom: bottom + space[16] }]}
      containerStyle={styles.container}
      onDismiss={() => isBusy || onCancel()}
    >
      <View role="alertdialog" aria-modal aria-label={title} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <OverlayTitle key={title}>{title}</OverlayTitle>
          <AppText color="secondaryLabel">{text}</AppText>
          {children}
          <View style={[styles.answers, { flexDirection: direction }]}>
            <ActionButton
              {...answer}
              testID="confirm"
              label={confirmLabel}
              kind={kind}
              isBusy={isBusy}
              onPress={confirm}
            />
            <ActionButton
              {...answer}
              testID="cancel"
              label={cancelLabel}
              kind="secondary"
              disabled={isBusy}
              onPress={onCancel}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = paletteStyles((palette) => ({
  container: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space[16] },
  frame: { flexShrink: 1, width: '100%', maxWidth: 360 },
  dialog: { flexShrink: 1, borderRadius: radii.large, backgroundColor: palette.card },
  content: { gap: space[8], padding: space[24] },
  answers: { gap: space[8], marginTop: space[12] },
  half: { flex: 1 },
}));
