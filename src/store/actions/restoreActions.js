// Restoring an export: first an offer that says what would change, then the writes.
import { checkFileSize, readExport } from '../../journal/backup/exportFile';
import { hasChanges, planRestore } from '../../journal/backup/restorePlan';
import { nothingToRestoreText } from '../../journal/backup/summaries';
import { UserError } from '../../journal/errors';
import { mergeRates } from '../../journal/money/rates';
import { DRINK_KEYS } from '../../journal/records/storageKeys';
import {
  isSetUp,
  placesFor,
  withDrinksAt,
  withDrinksChangedAt,
  withRates,
} from '../journalChanges';
import { notLoaded } from '../storage/keyReader';

/** The changes that a restore makes, one key each. It throws if they would not fit. */
function changesFor(held, plan, prefersExport) {
  // What a key that did not load holds is unknown, so it could be added twice.
  if (held.unloadedKeys.length > 0) throw notLoaded();
  const takenRates = plan.newRates.concat(prefersExport ? plan.differingRates : []);
  const { rates } = withRates(held, mergeRates(held.rates, takenRates));
  const settings = prefersExport || !isSetUp(held) ? plan.settings : null;
  const versions = new Map(
    prefersExport ? plan.differingDrinks.map((drink) => [drink.id, drink]) : [],
  );
  const takeVersion = (drink) => versions.get(drink.id) ?? drink;

  // Settings go first: once there are drinks, a second run would no longer take them unasked.
  return [
    (journal) => (settings ? { ...journal, settings } : journal),
    (journal) => (takenRates.length > 0 ? { ...journal, rates } : journal),
    ...DRINK_KEYS.map((key) => (journal) => withDrinksChangedAt(journal, key, takeVersion)),
    ...placesFor(held, plan.newDrinks).map((place) => (journal) => withDrinksAt(journal, ...place)),
  ];
}

export function createRestoreActions({ files, persistence, queue, toasts, endUndo }) {
  function planAgainstSaved(records, prefersExport) {
    const held = persistence.saved();
    const plan = planRestore(held, records);
    return { held, plan, changes: changesFor(held, plan, prefersExport) };
  }

  async function offer() {
    const text = await files.pickText(checkFileSize);
    if (text === null) return null;
    const { records, unreadCount, cause } = readExport(text);
    if (!records.settings && records.drinks.length + records.rates.length === 0) {
      throw new UserError(`That file holds nothing that can be restored. ${cause ?? ''}`.trim());
    }
    const { held, plan } = await queue.run(async () => planAgainstSaved(records, true));
    const summary = {
      newDrinkCount: plan.newDrinks.length,
      newRateCount: plan.newRates.length,
      differingRateCount: plan.differingRates.length,
      differingDrinkCount: plan.differingDrinks.length,
      hasOtherSettings: Boolean(plan.settings),
      hasOlderRates: plan.hasOlderRates,
      isSetUp: isSetUp(held),
      isEmpty: held.days.size === 0,
      unreadCount,
      cause,
    };
    if (hasChanges(plan)) return { records, summary };
    toasts.inform(nothingToRestoreText(summary));
    return null;
  }

  return {
    /** Resolves to a picked file's `{ records, summary }`, or to `null` if there is nothing to ask. */
    offerRestore: () => toasts.getOrShowError(offer, "Couldn't read that file."),

    restore: (records, prefersExport) =>
      toasts.runOrShowError(async () => {
        endUndo();
        await queue.run(async () => {
          const { held, changes } = planAgainstSaved(records, prefersExport);
          for (const change of changes) await persistence.save(change);
          toasts.inform(
            persistence.saved() === held ? 'Nothing was changed.' : 'Your export is restored.',
          );
        });
      }, "Couldn't finish restoring. It is safe to try again."),
  };
}
