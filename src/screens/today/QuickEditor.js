// Logs one drink that is not the usual one.
import { useState } from 'react';
import { DrinkSheet } from '../../components/forms/DrinkSheet';
import { RecentDrinks } from '../../components/forms/RecentDrinks';
import { useJournalForm } from '../../components/forms/useJournalForm';
import { recentDrinks } from '../../journal/drinks/history';
import { quickDrinkForm } from '../../journal/forms/drinkForms';
import { format } from '../../lib/locale';
import { useActions, useJournal } from '../../store/hooks';

export function QuickEditor({ shared, onClose }) {
  const { journal, today } = useJournal();
  const { logDrink } = useActions();
  const form = useJournalForm(() => quickDrinkForm(journal, { shared, format }));
  // Kept as they opened, or the drink being logged would join them as the sheet closes.
  const [recent] = useState(() => recentDrinks(journal, today));

  function logAgain(drink) {
    logDrink({ ...drink, shared: form.getValues('shared') });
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
      <RecentDrinks drinks={recent} unit={journal.settings.volumeUnit} onLog={logAgain} />
    </DrinkSheet>
  );
}
