// Says what a restore will add, and asks first.
import { pluralise } from '../../journal/format';
import { ConfirmDialog } from '../ui/overlays/ConfirmDialog';

export function RestoreDialog({ adds, ...props }) {
  const rates =
    adds.rates > 0 ? `, and adds or updates ${pluralise(adds.rates, 'exchange rate')}` : '';
  const settings = adds.settings
    ? "Its settings replace this phone's."
    : 'Your settings stay as they are.';
  return (
    <ConfirmDialog
      {...props}
      title="Restore this export?"
      text={`It adds ${pluralise(adds.drinks, 'drink')}${rates}. ${settings} No drink is removed.`}
      confirmLabel="Restore"
      kind="primary"
    />
  );
}
