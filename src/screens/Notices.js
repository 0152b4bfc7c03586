// The store's notice, as a toast above every screen and sheet.
import { NoticeToast } from '../components/ui/NoticeToast';
import { useStoreValue } from '../store/context';

export function Notices() {
  return <NoticeToast notice={useStoreValue((state) => state.notice)} />;
}
