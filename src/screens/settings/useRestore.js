// Restoring an export, from Settings or from the first Setup.
import { useState } from 'react';
import { RestoreDialog } from '../../components/backup/RestoreDialog';
import { useActions } from '../../store/hooks';

/** `pickExport` asks for a file, and `restoreDialog` then says what restoring it would do. */
export function useRestore() {
  const { offerRestore, restore } = useActions();
  const [offer, setOffer] = useState(null);
  return {
    pickExport: async () => setOffer(await offerRestore()),
    restoreDialog: offer && (
      <RestoreDialog offer={offer} onRestore={restore} onClose={() => setOffer(null)} />
    ),
  };
}
