// Stands in for the app while the journal cannot be read.
import { useState } from 'react';
import { EraseQuestions } from '../../components/settings/EraseQuestions';
import { ActionButton } from '../../components/ui/ActionButton';
import { Page } from '../../components/ui/Page';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { Statement } from '../../components/ui/Statement';
import { useActions } from '../../store/context';

export function ReadFailureScreen({ cause }) {
  const { read, exportRawText, eraseAll } = useActions();
  const [isErasing, setErasing] = useState(false);
  return (
    <Page>
      <ScrollBody>
        <Statement title="Couldn't read your journal" text={`${cause} Nothing has been changed.`}>
          <ActionButton testID="retry" label="Retry" onPress={read} />
          <ActionButton
            testID="export"
            label="Export the raw text"
            weight="quiet"
            onPress={exportRawText}
          />
          <ActionButton
            testID="wipe"
            label="Delete all data"
            weight="quiet"
            onPress={() => setErasing(true)}
          />
        </Statement>
      </ScrollBody>
      {isErasing && <EraseQuestions onErase={eraseAll} onClose={() => setErasing(false)} />}
    </Page>
  );
}
