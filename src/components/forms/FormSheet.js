// A form in a sheet. It closes once `onSave` resolves to true, so a failed write loses nothing typed.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { ActionButton } from '../ui/buttons/ActionButton';
import { BottomSheet } from '../ui/overlays/BottomSheet';
import { DiscardDialog } from './DiscardDialog';

export function FormSheet({
  form,
  title,
  saveLabel = 'Save',
  saveTestID,
  onSave,
  onClose,
  footer,
  children,
}) {
  const [isAsking, setAsking] = useState(false);

  const leave = () => (form.isDirty ? setAsking(true) : onClose());

  async function save(result) {
    if (await onSave(result)) onClose();
  }

  return (
    <>
      <BottomSheet title={title} onDismiss={leave}>
        {children}

        <View style={styles.answers}>
          <ActionButton
            testID="sheet-cancel"
            label="Cancel"
            kind="secondary"
            onPress={leave}
            style={styles.cancel}
          />
          <ActionButton
            style={styles.save}
            testID={saveTestID}
            label={saveLabel}
            isBusy={form.isSubmitting}
            onPress={form.submitTo(save)}
          />
        </View>
        {footer}
      </BottomSheet>
      {isAsking && <DiscardDialog onDiscard={onClose} onKeep={() => setAsking(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space[8] },
  cancel: { flexGrow: 1 },
  save: { flexGrow: 3 },
});
