// The store's toast, as a toast above every screen and sheet.
import { MessageToast } from '../components/ui/overlays/MessageToast';
import { useStoreValue } from '../store/hooks';

export function AppToast() {
  return <MessageToast toast={useStoreValue((state) => state.toast)} />;
}
