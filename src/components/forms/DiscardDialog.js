// Asks before typed changes are thrown away.
import { ConfirmDialog } from '../ui/overlays/ConfirmDialog';

export function DiscardDialog({ onDiscard, onKeep }) {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      text="They haven't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}
