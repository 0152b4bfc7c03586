// Export, restore and Delete all data.
import { useState } from 'react';
import { Platform } from 'react-native';
import { EraseDialogs } from '../../components/backup/EraseDialogs';
import { useOneAtATime } from '../../components/ui/buttons/useOneAtATime';
import { ListGroup } from '../../components/ui/lists/ListGroup';
import { ListRow } from '../../components/ui/lists/ListRow';
import { format } from '../../lib/locale';
import { useActions } from '../../store/hooks';
import { useRestore } from './useRestore';

export function BackupRows() {
  const { exportJournal, exportToFolder, exportCsv, eraseAll } = useActions();
  const { pickExport, restoreDialog } = useRestore();
  const [isErasing, setErasing] = useState(false);
  const task = useOneAtATime();

  return (
    <>
      <ListGroup
        title="Your journal"
        note="Your journal is only on this phone, and in no cloud backup. Export it to keep a copy or to move to a new phone."
      >
        <ListRow {...task('export', exportJournal)} icon="share-outline" label="Export" />
        {/* Android's share sheet may offer only mail and cloud apps. */}
        {Platform.OS === 'android' && (
          <ListRow
            {...task('export-folder', exportToFolder)}
            icon="folder-outline"
            label="Export to a folder"
          />
        )}
        <ListRow
          {...task('export-csv', () => exportCsv(format))}
          icon="grid-outline"
          label="Export for a spreadsheet"
        />
        <ListRow
          {...task('restore', pickExport)}
          icon="download-outline"
          label="Restore from an export"
        />
        <ListRow
          {...task('wipe', () => setErasing(true))}
          icon="trash-outline"
          label="Delete all data"
        />
      </ListGroup>
      {restoreDialog}
      {isErasing && <EraseDialogs onErase={eraseAll} onClose={() => setErasing(false)} />}
    </>
  );
}
