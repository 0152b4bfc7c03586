// An import, from a file's text to the drinks that it would add. Start reading here:
//   table.js splits the text, and finds the header by the titles that headers.js knows;
//   columns.js chooses the columns, and reads their cells with cells.js and dateCells.js;
//   dates.js, sizes.js and prices.js each say what the file leaves open, and apply the answer;
//   rows.js makes the drinks, and importText.js puts the result into words.
import { instantOf, MINUTE_MS, wallMinute, wallTime } from '../time/timestamps';
import { chooseColumns } from './columns';
import { dateOrderQuestion } from './dates';
import { currencyQuestion, priceForQuestion } from './prices';
import { checkRoom, readDrinks } from './rows';
import { sizeUnitQuestion } from './sizes';
import { readTable } from './table';

/** A file's table, its `columns` and the `questions` that it leaves open. It throws if it is no log. */
export function readSpreadsheet(text, journal, format) {
  const table = readTable(text);
  const { columns, unreadTitles } = chooseColumns(table, journal.settings, format);
  const questions = {
    dateOrder: dateOrderQuestion(columns),
    sizeUnit: sizeUnitQuestion(columns),
    currency: currencyQuestion(columns, journal),
    priceFor: priceForQuestion(columns),
  };
  return { ...table, text, columns, unreadTitles, questions };
}

export const firstAnswers = ({ questions }) => ({ currency: questions.currency?.initial });

export const isOpen = ({ questions }, answers, name) => Boolean(questions[name]) && !answers[name];

export const isAnswered = (sheet, answers) =>
  Object.keys(sheet.questions).every((name) => !isOpen(sheet, answers, name));

const byDay = (drink) => drink.dayKey;
const byMinute = (drink) => drink.dayKey + wallTime(drink.loggedAt);
// A change of the day's end or of zone between two imports moves a drink's day or its time.
const byWallClock = (drink) => wallMinute(drink.loggedAt);
const byInstant = (drink) => Math.floor(instantOf(drink.loggedAt) / MINUTE_MS);
const andName = (keyOf) => (drink) => `${keyOf(drink)} ${drink.name ?? ''}`;
const andDetails = (keyOf) => (drink) =>
  `${keyOf(drink)} ${drink.volumeMl} ${drink.abvPct} ${drink.price} ${drink.name ?? ''}`;

// Any drink of the same minute or day stands for one of the file's. The likest are paired first, so
// that it is the new rows of a sheet that are left over, wherever they stand in it.
const WITH_TIME = [andDetails(byMinute), andName(byMinute), byMinute, byWallClock, byInstant];
const WITHOUT_TIME = [andDetails(byDay), andName(byDay), byDay];
const PAIRINGS = [
  ...WITH_TIME.map((keyOf) => ({ hasTime: true, keyOf })),
  ...WITHOUT_TIME.map((keyOf) => ({ hasTime: false, keyOf })),
];

/** Pairs off drinks with the same key, and returns those of each side that are left. */
function pairOff({ offered, held }, { hasTime, keyOf }) {
  if (held.length === 0 || offered.every((drink) => drink.hasTime !== hasTime)) {
    return { offered, held };
  }
  const byKey = new Map();
  for (const drink of held) {
    const key = keyOf(drink);
    if (byKey.has(key)) byKey.get(key).push(drink);
    else byKey.set(key, [drink]);
  }
  return {
    offered: offered.filter(
      (drink) => drink.hasTime !== hasTime || !byKey.get(keyOf(drink))?.pop(),
    ),
    held: [...byKey.values()].flat(),
  };
}

/** The `drinks` that the file has beyond the journal's, how many it does not, and the rows `leftOut`. */
export function planImport(sheet, answers, { days, settings }, clock) {
  const { drinks, leftOut } = readDrinks(sheet, answers, { settings, clock });
  const held = [...days.values()].flatMap((month) => [...month.values()].flat());
  const { offered } = PAIRINGS.reduce(pairOff, { offered: drinks, held });
  checkRoom(held.length + offered.length);
  return { drinks: offered, heldCount: drinks.length - offered.length, leftOut };
}
