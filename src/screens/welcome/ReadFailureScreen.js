// Stands in for the app while the journal cannot be read.
import { useState } from 'react';
import { EraseDialogs } from '../../components/backup/EraseDialogs';
import { ActionButton } from '../../components/ui/buttons/ActionButton';
import { FullScreenMessage } from '../../components/ui/layout/FullScreenMessage';
import { ScreenFrame } from '../../components/ui/layout/ScreenFrame';
import { ScrollBody } from '../../components/ui/layout/ScrollBody';
import { useActions } from '../../store/hooks';

export function ReadFailureScreen({ cause }) {
  const { read, exportRawText, eraseAll } = useActions();
  const [isErasing, setErasing] = useState(false);
  return (
    <ScreenFrame>
      <ScrollBody>
        <FullScreenMessage
          title="Couldn't read your journal"
          text={`${cause} Nothing has been changed.`}
        >
          <ActionButton testID="retry" label="Retry" onPress={read} />
          <ActionButton
            testID="export"
            label="Export the raw text"
            kind="secondary"
            onPress={exportRawText}
          />
          <ActionButton
            testID="wipe"
            label="Delete all data"
            kind="secondary"
            onPress={() => setErasing(true)}
          />
        </FullScreenMessage>
      </ScrollBody>
      {isErasing && <EraseDialogs onErase={eraseAll} onClose={() => setErasing(false)} />}
    </ScreenFrame>
  );
}
