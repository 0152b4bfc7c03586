// Changes made in a form. Each shows once it is saved and resolves to whether it was, so that a
// form can stay open, with what was typed, when a write fails.
import { editedDrink, newDrink } from '../../journal/drinks/drinks';
import { mergeRates, withoutRate } from '../../journal/money/rates';
import { instantOf } from '../../journal/time/timestamps';
import { withDrinkChanged, withDrinks, withoutDrink, withRates } from '../journalChanges';

export function createEditActions({ get, clock, newId, persistence, queue, toasts, endUndo }) {
  const save = (what, change) =>
    toasts.runOrShowError(
      () => queue.run(() => persistence.save(change)),
      `Couldn't ${what}, so nothing has changed.`,
    );

  const saveRateList = (what, change) =>
    save(what, (journal) => withRates(journal, change(journal.rates)));

  /** Undo describes the drink as it was logged, so it ends when that drink is changed. */
  function saveDrinkChange(id, what, change) {
    if (get().pendingUndo?.drinkId === id) endUndo();
    return save(what, change);
  }

  return {
    addDrinks({ count, ...fields }) {
      // A millisecond apart, so that they have an order.
      const now = instantOf(clock.now());
      const drinks = Array.from({ length: count }, (_, index) =>
        newDrink(fields, { id: newId(), createdAt: now + index }),
      );
      return save('add that drink', (journal) => withDrinks(journal, drinks));
    },

    editDrink: (id, fields) =>
      saveDrinkChange(id, 'save that drink', (journal) =>
        withDrinkChanged(journal, id, (drink) => editedDrink(drink, fields)),
      ),

    deleteDrink: (id) =>
      saveDrinkChange(id, 'delete that drink', (journal) => withoutDrink(journal, id)),

    saveSettings: (changes) =>
      save('save your settings', (journal) => ({
        ...journal,
        settings: { ...journal.settings, ...changes },
      })),

    saveRates(records) {
      const dated = records.map((record) => ({ ...record, updatedAt: clock.now() }));
      return saveRateList('save that rate', (rates) => mergeRates(rates, dated));
    },

    removeRate: (rate) => saveRateList('remove that rate', (rates) => withoutRate(rates, rate)),
  };
}
