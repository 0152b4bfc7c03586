// A form in a sheet. It closes once `onSave` resolves to true, so a failed write loses nothing typed.
import { useState } from 'react';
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

  async function save(result) {
    if (await onSave(result)) onClose();
  }

  return (
    <>
      <BottomSheet title={title} onDismiss={() => (form.isDirty ? setAsking(true) : onClose())}>
        {children}
        <ActionButton
          testID={saveHandle}
          label={saveLabel}
          disabled={form.isSubmitting}
          onPress={form.submitTo(save)}
        />
        {extra}
        <ActionButton testID="sheet-cancel" label="Cancel" weight="quiet" onPress={onClose} />
      </BottomSheet>
      {isAsking && <DiscardQuestion onDiscard={onClose} onKeep={() => setAsking(false)} />}
    </>
  );
}
