// Logs one drink that is not the usual one.
import { DrinkSheet } from '../../components/forms/DrinkSheet';
import { RecentDrinks } from '../../components/forms/RecentDrinks';
import { useJournalForm } from '../../components/forms/useJournalForm';
import { quickDrinkForm } from '../../journal/forms/drinkForms';
import { format } from '../../lib/locale';
import { useActions, useJournalAsOpened, useJournalStore } from '../../store/hooks';

export function QuickEditor({ onClose }) {
  const { journal, today } = useJournalAsOpened();
  const shared = useJournalStore((state) => state.isNextShared);
  const { logDrink } = useActions();
  const form = useJournalForm(() => quickDrinkForm(journal, { shared, format }));

  function logRecent(drink) {
    logDrink(drink);
    onClose();
  }

  return (
    <DrinkSheet
      title="A different one"
      saveLabel="Log drink"
      form={form}
      journal={journal}
      onSave={logDrink}
      onClose={onClose}
    >
      <RecentDrinks form={form} journal={journal} today={today} verb="Log" onPress={logRecent} />
    </DrinkSheet>
  );
}
