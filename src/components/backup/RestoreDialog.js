// Says what a restore will do, and asks first.
import { useState } from 'react';
import { differencesIn, restoreText } from '../../journal/backup/summaries';
import { SwitchRow } from '../ui/inputs/SwitchRow';
import { ConfirmDialog } from '../ui/overlays/ConfirmDialog';

export function RestoreDialog({ offer: { records, summary }, onRestore, onClose }) {
  const [prefersExport, setPrefersExport] = useState(summary.isEmpty);

  async function restore() {
    await onRestore(records, prefersExport);
    onClose();
  }

  return (
    <ConfirmDialog
      title="Restore this export?"
      text={restoreText(summary)}
      confirmLabel="Restore"
      kind="primary"
      onConfirm={restore}
      onCancel={onClose}
    >
      {differencesIn(summary) !== '' && (
        <SwitchRow
          testID="restore-prefer-export"
          label="Use the export's versions"
          value={prefersExport}
          onChange={setPrefersExport}
        />
      )}
    </ConfirmDialog>
  );
}
