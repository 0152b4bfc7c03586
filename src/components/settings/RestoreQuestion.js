// Says what a restore will add, and asks first.
import { counted } from '../../journal/format';
import { Question } from '../ui/Question';

export function RestoreQuestion({ adds, ...props }) {
  const rates =
    adds.rates > 0 ? `, and adds or updates ${counted(adds.rates, 'exchange rate')}` : '';
  const settings = adds.settings
    ? "Its settings replace this phone's."
    : 'Your settings stay as they are.';
  return (
    <Question
      {...props}
      title="Restore this export?"
      text={`It adds ${counted(adds.drinks, 'drink')}${rates}. ${settings} No drink is removed.`}
      confirmLabel="Restore"
      weight="main"
    />
  );
}
