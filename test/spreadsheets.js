// Imports text by the rules alone, on a British phone at 20:00 on Friday 8 January 2027.
import { createFormat } from '../src/journal/format';
import { firstAnswers, planImport, readSpreadsheet } from '../src/journal/spreadsheet/importPlan';
import { importNotes } from '../src/journal/spreadsheet/importText';
import { aClock, aJournal, british } from './rules';

export const german = createFormat({ languageTag: 'de-DE', decimalMark: ',' });

/** The plan for a file given as text or as lines, with its `notes` and the questions `asked`. */
export function preview(
  file,
  { answers, format = british, clock = aClock('2027-01-08T20:00:00Z'), ...held } = {},
) {
  const journal = aJournal(held);
  const sheet = readSpreadsheet([file].flat().join('\n'), journal, format);
  const plan = planImport(sheet, { ...firstAnswers(sheet), ...answers }, journal, clock);
  return {
    ...plan,
    sheet,
    asked: Object.keys(sheet.questions).filter((name) => sheet.questions[name]),
    notes: importNotes(sheet, plan, journal.settings, format).join(' '),
    /** One field of each drink. */
    each: (field) => plan.drinks.map((drink) => drink[field]),
  };
}

/** The preview of one column, each of whose cells is a stout on 14 March 2025. */
export const previewColumn = (title, cells, options) =>
  preview([`Date\tBeer\t${title}`, ...cells.map((cell) => `2025-03-14\tStout\t${cell}`)], options);
