// Importing a spreadsheet, and undoing the last import.
import { useState } from 'react';
import { ImportSheet } from '../../components/import/ImportSheet';
import { ListRow } from '../../components/ui/lists/ListRow';
import { ConfirmDialog } from '../../components/ui/overlays/ConfirmDialog';
import { pluralise } from '../../journal/format';
import { format } from '../../lib/locale';
import { importedCount } from '../../store/actions/importActions';
import { useActions, useJournal } from '../../store/hooks';

/** `task` is the `useOneAtATime` of the rows around these. */
export function ImportRows({ task }) {
  const { journal } = useJournal();
  const { offerImport, answerImport, saveImport, undoImport } = useActions();
  const [offer, setOffer] = useState(null);
  const [isUndoing, setUndoing] = useState(false);
  const count = importedCount(journal);

  async function undo() {
    await undoImport();
    setUndoing(false);
  }

  return (
    <>
      <ListRow
        {...task('import', async () => setOffer(await offerImport(format)))}
        icon="enter-outline"
        label="Import a spreadsheet"
        note="Past drinks, from a CSV file"
      />
      {count > 0 && (
        <ListRow
          {...task('import-undo', () => setUndoing(true))}
          icon="arrow-undo-outline"
          label="Undo the last import"
          value={pluralise(count, 'drink')}
        />
      )}
      {offer && (
        <ImportSheet
          offer={offer}
          journal={journal}
          onAnswer={async (sheet, answers) => setOffer(await answerImport(sheet, answers))}
          onImport={saveImport}
          onClose={() => setOffer(null)}
        />
      )}
      {isUndoing && count > 0 && (
        <ConfirmDialog
          title="Undo the last import?"
          text={`This removes the ${pluralise(count, 'drink')} that it added, with any changes made since. Your other drinks stay.`}
          confirmLabel="Remove"
          onConfirm={undo}
          onCancel={() => setUndoing(false)}
        />
      )}
    </>
  );
}
