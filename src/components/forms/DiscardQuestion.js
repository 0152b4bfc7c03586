// Asks before typed changes are thrown away.
import { Question } from '../ui/Question';

export function DiscardQuestion({ onDiscard, onKeep }) {
  return (
    <Question
      title="Discard your changes?"
      text="They haven't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}
