// A form in a sheet. It closes once `onSave` resolves to true, so a failed write loses nothing typed.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { ActionButton } from '../ui/ActionButton';
import { BottomSheet } from '../ui/BottomSheet';
import { DiscardQuestion } from './DiscardQuestion';

export function FormSheet({
  form,
  title,
  saveLabel = 'Save',
  saveHandle,
  onSave,
  onClose,
  extra,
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
        {/* In one row, Save lies lower than Today's Undo, which a double tap would press. */}
        <View style={styles.answers}>
          <ActionButton
            testID="sheet-cancel"
            label="Cancel"
            weight="quiet"
            onPress={leave}
            style={styles.cancel}
          />
          <ActionButton
            style={styles.save}
            testID={saveHandle}
            label={saveLabel}
            disabled={form.isSubmitting}
            onPress={form.submitTo(save)}
          />
        </View>
        {extra}
      </BottomSheet>
      {isAsking && <DiscardQuestion onDiscard={onClose} onKeep={() => setAsking(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tight },
  cancel: { flexGrow: 1 },
  save: { flexGrow: 3 },
});
