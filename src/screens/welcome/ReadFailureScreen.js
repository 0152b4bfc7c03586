// Stands in for the app while the journal cannot be read.
import { useState } from 'react';
import { EraseDialogs } from '../../components/backup/EraseDialogs';
import { ActionButton } from '../../components/ui/buttons/ActionButton';
import { useOneAtATime } from '../../components/ui/buttons/useOneAtATime';
import { FullScreenMessage } from '../../components/ui/layout/FullScreenMessage';
import { ScreenFrame } from '../../components/ui/layout/ScreenFrame';
import { ScrollBody } from '../../components/ui/layout/ScrollBody';
import { ConfirmDialog } from '../../components/ui/overlays/ConfirmDialog';
import { recoveryText } from '../../journal/backup/summaries';
import { useActions } from '../../store/hooks';

export function ReadFailureScreen({ cause, canRecover }) {
  const { retry, offerRecovery, recover, exportRawText, eraseAll } = useActions();
  const [recovery, setRecovery] = useState(null);
  const [isErasing, setErasing] = useState(false);
  const task = useOneAtATime();

  async function confirmRecovery() {
    await recover(recovery);
    setRecovery(null);
  }

  return (
    <ScreenFrame>
      <ScrollBody>
        <FullScreenMessage
          title="Couldn't read your journal"
          text={canRecover ? `${cause} Recover shows what can be kept, and asks first.` : cause}
        >
          <ActionButton
            {...task('retry', retry)}
            label="Retry"
            kind={canRecover ? 'secondary' : 'primary'}
          />
          {canRecover && (
            <ActionButton
              {...task('recover', async () => setRecovery(await offerRecovery()))}
              label="Recover"
            />
          )}
          <ActionButton
            {...task('export', exportRawText)}
            label="Export the raw text"
            kind="secondary"
          />
          <ActionButton
            {...task('wipe', () => setErasing(true))}
            label="Delete all data"
            kind="secondary"
          />
        </FullScreenMessage>
      </ScrollBody>
      {recovery && (
        <ConfirmDialog
          title="Recover your journal?"
          text={recoveryText(recovery.summary)}
          confirmLabel="Recover"
          kind="primary"
          onConfirm={confirmRecovery}
          onCancel={() => setRecovery(null)}
        />
      )}
      {isErasing && <EraseDialogs onErase={eraseAll} onClose={() => setErasing(false)} />}
    </ScreenFrame>
  );
}
