// Restoring an export: first an offer that says what would change, then the writes.
import { checkFileSize, readExport } from '../../journal/backup/exportFile';
import { planRestore } from '../../journal/backup/restorePlan';
import { nothingToRestoreText } from '../../journal/backup/summaries';
import { DRINK_KEYS, recordsOf } from '../../journal/records/storageKeys';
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
  const { rates } = withRates(held, plan.rates);
  const settings = prefersExport || !isSetUp(held) ? plan.settings : null;
  const versions = new Map(
    prefersExport ? plan.differingDrinks.map((drink) => [drink.id, drink]) : [],
  );
  const takeVersion = (drink) => versions.get(drink.id) ?? drink;

  // Settings go first: once there are drinks, a second run would no longer take them unasked.
  return [
    (journal) => (settings ? { ...journal, settings } : journal),
    (journal) => (plan.newRateCount > 0 ? { ...journal, rates } : journal),
    ...DRINK_KEYS.map((key) => (journal) => withDrinksChangedAt(journal, key, takeVersion)),
    ...placesFor(held, plan.newDrinks).map((place) => (journal) => withDrinksAt(journal, ...place)),
  ];
}

export function createRestoreActions({ files, persistence, queue, toasts, endUndo }) {
  function planAgainstSaved(records, prefersExport) {
    const held = persistence.saved();
    const plan = planRestore(recordsOf(held), records);
    return { held, plan, changes: changesFor(held, plan, prefersExport) };
  }

  async function offer() {
    const text = await files.pickText(checkFileSize);
    if (text === null) return null;
    const { parts, unreadCount, cause } = readExport(text);
    const records = recordsOf(parts);
    const { held, plan } = await queue.run(async () => planAgainstSaved(records, true));
    const summary = {
      newDrinkCount: plan.newDrinks.length,
      newRateCount: plan.newRateCount,
      differingDrinkCount: plan.differingDrinks.length,
      hasOtherSettings: Boolean(plan.settings),
      hasOlderRates: plan.hasOlderRates,
      isSetUp: isSetUp(held),
      isEmpty: held.days.size === 0,
      unreadCount,
      cause,
    };
    const changeCount = summary.newDrinkCount + summary.newRateCount + summary.differingDrinkCount;
    if (changeCount > 0 || plan.settings) return { records, summary };
    toasts.inform(nothingToRestoreText(summary));
    return null;
  }

  return {
    /** Resolves to a picked file's `{ records, summary }`, or to `null` if there is nothing to ask. */
    offerRestore: () => toasts.prepare(offer, "Couldn't read that file."),

    restore: (records, prefersExport) =>
      toasts.attempt(async () => {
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
