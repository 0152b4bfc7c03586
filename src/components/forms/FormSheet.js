// A form in a sheet. It closes once `onSave` resolves to true, so a failed write loses nothing typed,
// and it cannot be left meanwhile, since the write could not be called back.
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { BottomSheet } from '../ui/overlays/BottomSheet';
import { SheetButtons } from '../ui/overlays/SheetButtons';
import { DiscardDialog } from './DiscardDialog';

export function FormSheet({
  form,
  saveLabel = 'Save',
  saveTestID,
  deleteButton,
  onSave,
  onClose,
  ...props
}) {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [isAsking, setAsking] = useState(false);

  function leave() {
    if (isSubmitting) return;
    if (isDirty) setAsking(true);
    else onClose();
  }

  async function save(result) {
    if (await onSave(result)) onClose();
  }

  const buttons = (
    <SheetButtons
      testID={saveTestID}
      label={saveLabel}
      deleteButton={deleteButton}
      isBusy={isSubmitting}
      onPress={form.submitTo(save)}
      onCancel={leave}
    />
  );

  return (
    <>
      <BottomSheet {...props} footer={buttons} onDismiss={leave} />
      {isAsking && <DiscardDialog onDiscard={onClose} onKeep={() => setAsking(false)} />}
    </>
  );
}
