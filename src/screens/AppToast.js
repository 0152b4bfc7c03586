// The store's toast, above every screen and sheet.
import { ToastHost } from '../components/ui/overlays/ToastHost';
import { useActions, useJournalStore } from '../store/hooks';

export function AppToast({ children }) {
  const toast = useJournalStore((state) => state.toast);
  return (
    <ToastHost toast={toast} onDismiss={useActions().dismissToast}>
      {children}
    </ToastHost>
  );
}
