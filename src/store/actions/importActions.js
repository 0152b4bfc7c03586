// Importing a spreadsheet, and undoing the last import. An import's drinks are known by the start of
// their ids, which `settings.lastImport` holds from before the first of them is written.
import { newDrink } from '../../journal/drinks/drinks';
import { pluralise } from '../../journal/format';
import { DRINK_KEYS } from '../../journal/records/storageKeys';
import { firstAnswers, planImport, readSpreadsheet } from '../../journal/spreadsheet/importPlan';
import { checkSpreadsheetSize } from '../../journal/spreadsheet/table';
import { instantOf } from '../../journal/time/timestamps';
import { placesFor, withDrinksAt, withDrinksChangedAt } from '../journalChanges';
import { PAINT_MS } from '../storage/writeQueue';

// An id is shaped like any other: the import's prefix, a part that is new at each run, and a counter.
const PREFIX_LENGTH = 19;
const COUNTER_LENGTH = 5;

/** A long file holds the thread, so whatever shows that the app is busy is drawn first. */
const afterPaint = () => new Promise((resolve) => setTimeout(resolve, PAINT_MS));

function checksumOf(text) {
  let sum = 0;
  for (let at = 0; at < text.length; at += 1) sum = (sum * 31 + text.charCodeAt(at)) | 0;
  return `${text.length}:${sum}`;
}

const withLastImport = (lastImport) => (journal) => ({
  ...journal,
  settings: { ...journal.settings, lastImport },
});

const isOf = (lastImport, drink) => lastImport !== null && drink.id.startsWith(lastImport.idPrefix);

/** How many drinks undoing the last import would remove. */
export const importedCount = (journal) =>
  DRINK_KEYS.flatMap((key) =>
    journal[key].filter((drink) => isOf(journal.settings.lastImport, drink)),
  ).length;

export function createImportActions({ get, clock, newId, files, persistence, queue, toasts }) {
  const offerOf = (sheet, answers) => ({
    sheet,
    answers,
    plan: planImport(sheet, answers, get().journal, clock),
  });

  async function save({ sheet, answers }) {
    const held = persistence.saved();
    const { drinks } = planImport(sheet, answers, held, clock);
    if (drinks.length === 0) return toasts.inform('Nothing was added.');

    // The same file again carries on its import, so that one undo removes all of it.
    const [last, checksum, runId] = [held.settings.lastImport, checksumOf(sheet.text), newId()];
    const idPrefix = last?.checksum === checksum ? last.idPrefix : runId.slice(0, PREFIX_LENGTH);
    const idStart = idPrefix + runId.slice(PREFIX_LENGTH, -COUNTER_LENGTH);
    const now = instantOf(clock.now());
    const records = drinks.map((drink, index) =>
      newDrink(drink, {
        id: idStart + String(index).padStart(COUNTER_LENGTH, '0'),
        // A millisecond apart, so that they keep the file's order.
        createdAt: now + index,
      }),
    );
    const places = placesFor(held, records);

    await persistence.save(withLastImport({ idPrefix, checksum }));
    try {
      for (const place of places)
        await persistence.save((journal) => withDrinksAt(journal, ...place));
    } catch (error) {
      const isUntouched = DRINK_KEYS.every((key) => persistence.saved()[key] === held[key]);
      if (isUntouched) await Promise.allSettled([persistence.save(withLastImport(last))]);
      throw error;
    }
    toasts.inform(`Imported ${pluralise(records.length, 'drink')}.`);
  }

  async function undo() {
    const held = persistence.saved();
    const keep = (drink) => (isOf(held.settings.lastImport, drink) ? null : drink);
    for (const key of DRINK_KEYS) {
      await persistence.save((journal) => withDrinksChangedAt(journal, key, keep));
    }
    await persistence.save(withLastImport(null));
    toasts.inform(`Removed ${pluralise(importedCount(held), 'imported drink')}.`);
  }

  const inTurn = (work, what) =>
    toasts.runOrShowError(
      () => afterPaint().then(() => queue.run(work)),
      `Couldn't finish ${what}. It is safe to try again.`,
    );

  return {
    /** Resolves to a picked file's offer of `{ sheet, answers, plan }`, or to `null`. */
    offerImport: (format) =>
      toasts.getOrShowError(async () => {
        const text = await files.pickText(checkSpreadsheetSize);
        if (text === null) return null;
        const sheet = readSpreadsheet(text, get().journal, format);
        return offerOf(sheet, firstAnswers(sheet));
      }, "Couldn't read that file."),

    /** Resolves to the offer under other answers, or to `null`. */
    answerImport: (sheet, answers) =>
      toasts.getOrShowError(
        () => afterPaint().then(() => offerOf(sheet, answers)),
        "Couldn't read that file.",
      ),

    saveImport: (offer) => inTurn(() => save(offer), 'importing'),

    undoImport: () => inTurn(undo, 'undoing the import'),
  };
}
