// Changes made in a form. Each shows once it is saved and resolves to whether it was, so that a
// form can stay open, with what was typed, when a write fails.
import { editedDrink, newDrink } from '../../journal/drinks/drinks';
import { withoutRate, withRate } from '../../journal/money/rates';
import { withDrink, withDrinkReplaced, withoutDrink } from '../storage/chunks';

export function createEditActions({ get, clock, newId, persistence, queue, toasts, tapActions }) {
  const save = (what, change) =>
    toasts.attempt(
      () => queue.run(() => persistence.save(change)),
      `Couldn't ${what}, so nothing has changed.`,
    );

  const saveRateList = (what, change) =>
    save(what, (journal) => ({ ...journal, rates: change(journal.rates) }));

  /** Undo describes the drink as it was logged, so it ends when that drink is changed. */
  function saveDrinkChange(id, what, change) {
    if (get().pendingUndo?.drinkId === id) tapActions.endUndo();
    return save(what, change);
  }

  return {
    addDrink(details) {
      const drink = newDrink(details, { id: newId(), now: clock.now() });
      return save('add that drink', (journal) => withDrink(journal, drink));
    },

    editDrink: (id, details) =>
      saveDrinkChange(id, 'save that drink', (journal) =>
        withDrinkReplaced(journal, id, (drink) => [editedDrink(drink, details)]),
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
      return saveRateList('save that rate', (rates) => dated.reduce(withRate, rates));
    },

    removeRate: (rate) => saveRateList('remove that rate', (rates) => withoutRate(rates, rate)),
  };
}
