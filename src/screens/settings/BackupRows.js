// Export, restore and Delete all data.
import { useState } from 'react';
import { EraseDialogs } from '../../components/backup/EraseDialogs';
import { RestoreDialog } from '../../components/backup/RestoreDialog';
import { ListGroup } from '../../components/ui/lists/ListGroup';
import { ListRow } from '../../components/ui/lists/ListRow';
import { useActions } from '../../store/hooks';

export function BackupRows() {
  const { exportJournal, chooseBackup, restore, eraseAll } = useActions();
  const [offer, setOffer] = useState(null);
  const [isErasing, setErasing] = useState(false);

  // A phone refuses a second share sheet or file picker while the first is opening.
  const [isBusy, setBusy] = useState(false);
  const alone = (work) => async () => {
    setBusy(true);
    await work();
    setBusy(false);
  };

  async function confirmRestore({ backup }) {
    await restore(backup);
    setOffer(null);
  }

  return (
    <>
      <ListGroup
        title="Your journal"
        note="Your journal is only on this phone, and in no cloud backup. Export it to keep a copy or to move to a new phone."
      >
        <ListRow
          testID="export"
          icon="share-outline"
          label="Export"
          disabled={isBusy}
          onPress={alone(exportJournal)}
        />
        <ListRow
          testID="restore"
          icon="download-outline"
          label="Restore from an export"
          disabled={isBusy}
          onPress={alone(async () => setOffer(await chooseBackup()))}
        />
        <ListRow
          testID="wipe"
          icon="trash-outline"
          label="Delete all data"
          onPress={() => setErasing(true)}
        />
      </ListGroup>
      {offer && (
        <RestoreDialog
          adds={offer.adds}
          onConfirm={() => confirmRestore(offer)}
          onCancel={() => setOffer(null)}
        />
      )}
      {isErasing && <EraseDialogs onErase={eraseAll} onClose={() => setErasing(false)} />}
    </>
  );
}
