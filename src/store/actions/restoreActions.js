// Restoring an export: first an offer that says what would change, then the writes.
import { checkFileSize } from '../../journal/backup/fileLimits';
import { readPickedFile } from '../../journal/backup/pickedFile';
import { hasChanges, planRestore } from '../../journal/backup/restorePlan';
import { nothingToRestoreText } from '../../journal/backup/summaries';
import { mergeRates } from '../../journal/money/rates';
import { DRINK_KEYS } from '../../journal/records/storageKeys';
import {
  isSetUp,
  placesFor,
  withDrinksAt,
  withDrinksChangedAt,
  withRates,
} from '../journalChanges';

/** The journal after each of a restore's writes. It throws before any is made if they would not fit. */
function stepsOf(held, plan, prefersExport) {
  const steps = [held];
  const step = (change, ...args) => steps.push(change(steps.at(-1), ...args));

  // Settings go first: once there are drinks, a second run would no longer take them unasked.
  const { settings } = plan;
  if (settings && (prefersExport || !isSetUp(held))) steps.push({ ...held, settings });

  const rates = plan.newRates.concat(prefersExport ? plan.differingRates : []);
  if (rates.length > 0) step(withRates, mergeRates(held.rates, rates));

  if (prefersExport) {
    const versions = new Map(plan.differingDrinks.map(({ drink }) => [drink.id, drink]));
    const takeVersion = (drink) => versions.get(drink.id) ?? drink;
    DRINK_KEYS.forEach((key) => step(withDrinksChangedAt, key, takeVersion));
  }
  placesFor(steps.at(-1), plan.newDrinks).forEach((place) => step(withDrinksAt, ...place));
  return steps;
}

export function createRestoreActions({ files, persistence, queue, toasts, endUndo }) {
  async function offer() {
    const text = await files.pickText(checkFileSize);
    if (text === null) return null;
    const { records, rejected, cause, gaps } = readPickedFile(text);
    const held = await queue.run(async () => persistence.saved());
    const plan = planRestore(held, records);
    // Each throws if there is no room.
    withRates(held, mergeRates(held.rates, plan.newRates));
    placesFor(held, plan.newDrinks);

    const summary = {
      ...plan,
      isSetUp: isSetUp(held),
      isEmpty: held.days.size === 0,
      unreadDrinkCount: rejected.drinks.length,
      unreadRateCount: rejected.rates.length,
      cause,
      gaps,
    };
    if (hasChanges(plan)) return { records, summary };
    toasts.inform(nothingToRestoreText(summary));
    return null;
  }

  async function restore(records, prefersExport) {
    const held = persistence.saved();
    const steps = stepsOf(held, planRestore(held, records), prefersExport);
    for (const journal of steps) await persistence.save(() => journal);
    toasts.inform(steps.at(-1) === held ? 'Nothing was changed.' : 'Your export is restored.');
  }

  return {
    /** Resolves to a picked file's `{ records, summary }`, or to `null` if there is nothing to ask. */
    offerRestore: () => toasts.getOrShowError(offer, "Couldn't read that file."),

    restore: (records, prefersExport) =>
      toasts.runOrShowError(() => {
        endUndo();
        return queue.run(() => restore(records, prefersExport));
      }, "Couldn't finish restoring. It is safe to try again."),
  };
}
