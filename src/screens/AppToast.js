// The store's toast, above every screen and sheet.
import { MessageToast } from '../components/ui/overlays/MessageToast';
import { useActions, useJournalStore } from '../store/hooks';

export function AppToast() {
  const toast = useJournalStore((state) => state.toast);
  return <MessageToast toast={toast} onDismiss={useActions().dismissToast} />;
}
