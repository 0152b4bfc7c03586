// Changes made in a form. Each shows once it is saved and resolves to whether it was, so that a
// form can stay open, with what was typed, when a write fails.
import { editedDrink, newDrink } from '../../journal/drinks/drinks';
import { drinksGoingBack } from '../../journal/drinks/history';
import { UserError } from '../../journal/errors';
import { nounFor, pluralise } from '../../journal/format';
import { mergeRates, withoutRate } from '../../journal/money/rates';
import { DRINK_KEYS } from '../../journal/records/storageKeys';
import { dayLabel } from '../../journal/time/dateLabels';
import { instantOf } from '../../journal/time/timestamps';
import { withDrinks, withDrinksChangedAt, withRates } from '../journalChanges';

const thoseDrinks = (count) => nounFor(count, 'that drink', 'those drinks');

export function createEditActions({ get, clock, newId, persistence, queue, toasts, endUndo }) {
  const run = (what, work) =>
    toasts.runOrShowError(() => queue.run(work), `Couldn't ${what}, so nothing has changed.`);

  const save = (what, change) => run(what, () => persistence.save(change));

  const saveRateList = (what, change) =>
    save(what, (journal) => withRates(journal, change(journal.rates)));

  /** For one write of several. If others went before it, its failure says what is `doneSoFar`. */
  const saveStep = (change, doneSoFar) =>
    persistence.save(change).catch((cause) => {
      throw doneSoFar ? new UserError(`${doneSoFar} It is safe to try again.`, { cause }) : cause;
    });

  /** One write for each key that holds any of the drinks. `done` is what `change` does to them. */
  async function changeDrinks(ids, done, change) {
    // Undo describes the drink as it was logged, so it ends when that drink is changed.
    if (ids.includes(get().pendingUndo?.drinkId)) endUndo();
    const left = new Set(ids);
    const changeIfNamed = (drink) => (left.delete(drink.id) ? change(drink) : drink);
    for (const key of DRINK_KEYS) {
      const count = ids.length - left.size;
      await saveStep(
        (journal) => withDrinksChangedAt(journal, key, changeIfNamed),
        count > 0 && `Only ${count} of the ${ids.length} drinks could be ${done}.`,
      );
    }
  }

  /** The drinks go first: once the hour is saved, a second try would no longer move them. */
  async function saveSettings(changes) {
    const { drinks, dayKey } = drinksGoingBack(persistence.saved(), changes, clock.now());
    if (drinks.length > 0) {
      const ids = drinks.map((drink) => drink.id);
      await changeDrinks(ids, 'moved', (drink) => editedDrink(drink, { dayKey }));
    }
    await saveStep(
      (journal) => ({ ...journal, settings: { ...journal.settings, ...changes } }),
      drinks.length > 0 &&
        `${pluralise(drinks.length, 'drink')} went back a day, but the hour couldn't be saved.`,
    );
  }

  return {
    addDrinks({ count, ...fields }) {
      // A millisecond apart, so that they have an order.
      const now = instantOf(clock.now());
      const drinks = Array.from({ length: count }, (_, index) =>
        newDrink(fields, { id: newId(), createdAt: now + index }),
      );
      return save(`add ${thoseDrinks(count)}`, (journal) => withDrinks(journal, drinks));
    },

    /** The drinks with `otherIds` take the same changes, but keep their own day and time. */
    editDrink: (id, changes, otherIds = []) =>
      run(`save ${thoseDrinks(1 + otherIds.length)}`, async () => {
        const { dayKey, loggedAt, ...details } = changes;
        let isMoved = false;
        await changeDrinks([id, ...otherIds], 'changed', (drink) => {
          if (drink.id !== id) return editedDrink(drink, details);
          isMoved = dayKey !== undefined && dayKey !== drink.dayKey;
          return editedDrink(drink, changes);
        });
        if (isMoved) toasts.inform(`Moved to ${dayLabel(dayKey, get().today)}`);
      }),

    deleteDrink: (id, otherIds = []) =>
      run(`delete ${thoseDrinks(1 + otherIds.length)}`, () =>
        changeDrinks([id, ...otherIds], 'deleted', () => null),
      ),

    saveSettings: (changes) => run('save your settings', () => saveSettings(changes)),

    saveRates(records) {
      const dated = records.map((record) => ({ ...record, updatedAt: clock.now() }));
      return saveRateList('save that rate', (rates) => mergeRates(rates, dated));
    },

    removeRate: (rate) => saveRateList('remove that rate', (rates) => withoutRate(rates, rate)),
  };
}
