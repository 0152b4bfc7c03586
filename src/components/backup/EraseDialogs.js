// The two questions before all data is deleted. Their answers change sides, so that no run of taps on
// one spot can pass both.
import { useState } from 'react';
import { ConfirmDialog } from '../ui/overlays/ConfirmDialog';

const FIRST = {
  title: 'Delete all data?',
  text: 'Every drink, rate and setting will be removed from this phone. Export first to keep a copy.',
  confirmLabel: 'Continue',
  direction: 'row-reverse',
};

const SECOND = {
  title: 'Delete it for good?',
  text: 'This cannot be undone. Unless you have made an export, there is no other copy of your journal.',
  confirmLabel: 'Delete',
  direction: 'row',
};

export function EraseDialogs({ onErase, onClose }) {
  const [isSecond, setSecond] = useState(false);

  async function erase() {
    await onErase();
    onClose();
  }

  return isSecond ? (
    <ConfirmDialog {...SECOND} onConfirm={erase} onCancel={onClose} />
  ) : (
    <ConfirmDialog {...FIRST} onConfirm={() => setSecond(true)} onCancel={onClose} />
  );
}
