// Export, restore, import and Delete all data.
import { useState } from 'react';
import { Platform } from 'react-native';
import { EraseDialogs } from '../../components/backup/EraseDialogs';
import { useOneAtATime } from '../../components/ui/buttons/useOneAtATime';
import { ListGroup } from '../../components/ui/lists/ListGroup';
import { ListRow } from '../../components/ui/lists/ListRow';
import { dateLabel } from '../../journal/time/dateLabels';
import { wallDay } from '../../journal/time/timestamps';
import { format } from '../../lib/locale';
import { useActions, useJournalStore } from '../../store/hooks';
import { ImportRows } from './ImportRows';
import { useRestore } from './useRestore';

export function BackupRows() {
  const { exportJournal, exportToFolder, exportCsv, eraseAll } = useActions();
  const exportedAt = useJournalStore((state) => state.journal?.settings?.lastExportedAt);
  const { pickExport, restoreDialog } = useRestore();
  const [isErasing, setErasing] = useState(false);
  const task = useOneAtATime();

  return (
    <>
      <ListGroup
        title="Your journal"
        note="Your journal is only on this phone, and in no cloud backup. Export it to keep a copy or to move to a new phone."
      >
        <ListRow
          {...task('export', exportJournal)}
          icon="share-outline"
          label="Export"
          note="Your journal's only backup"
          value={exportedAt ? dateLabel(wallDay(exportedAt)) : 'Never'}
        />
        {/* Android's share sheet may offer only mail and cloud apps. */}
        {Platform.OS === 'android' && (
          <ListRow
            {...task('export-folder', exportToFolder)}
            icon="folder-outline"
            label="Export to a folder"
            note="Android refuses Downloads itself, so choose or make a folder inside it"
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
        <ImportRows task={task} />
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
