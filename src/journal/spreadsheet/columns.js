// Chooses the column for each role: of those whose titles fit it, the first whose cells read.
import { UserError } from '../errors';
import { memoize } from '../memoize';
import {
  amountWith,
  BLANK,
  decimalMarkOf,
  numberIn,
  readAmount,
  readDrink,
  readName,
  readYesOrNo,
  UNREADABLE,
} from './cells';
import { createDateReader, isDated, readTime } from './dateCells';
import { DRINK_ROLES } from './headers';
import { noLogText } from './importText';
import { createPriceReader, readCurrency } from './prices';
import { createSizeReader, readAbv } from './sizes';
import { notUtf8 } from './table';

const NUMBER_ROLES = ['count', 'size', 'abv', 'price', 'total'];
const NAME_ROLES = ['drink', 'name', 'kind', 'note'];
const ROWS_SAMPLED = 20;

function createReaders(region) {
  const [readDate, readPrice] = [createDateReader(), createPriceReader()];
  return {
    date: readDate,
    time: readTime,
    loggedAt: readDate,
    count: amountWith(/^(?:[x×]|(?:drink|beer|pint|bottle|can)s?)$/),
    size: createSizeReader(region),
    abv: readAbv,
    price: readPrice,
    total: readPrice,
    currency: readCurrency,
    shared: readYesOrNo,
    drink: readDrink,
    kind: readDrink,
    name: readName,
    note: readName,
  };
}

/** A column's `texts`, what each reads as in `cells`, and the `distinct` ones that are not blank. */
function readColumn(rows, index, read) {
  const byText = new Map();
  const texts = rows.map((row) => row[index] ?? '');
  const cells = texts.map((text) => {
    let cell = byText.get(text);
    if (cell) return cell;
    if (text.includes('\uFFFD')) throw notUtf8();
    byText.set(text, (cell = read(text.trim())));
    return cell;
  });
  return { texts, cells, distinct: [...byText.values()].filter((cell) => cell !== BLANK) };
}

function mostlyReads({ cells, distinct }) {
  if (distinct.length === 0) return false;
  // A size in figures is better than one that is only named, and few drinks are called by a number.
  const vote = (cell) => (cell.isTally ? -3 : cell.fault || cell.isNamed ? -1 : 1);
  return cells.reduce((sum, cell) => (cell === BLANK ? sum : sum + vote(cell)), 0) >= 0;
}

const partlyReads = ({ distinct }) => distinct.some((cell) => cell !== UNREADABLE && !cell.isTally);

/** A plain "Total" that always adds up its row, or runs on from the row above, is one of drinks. */
function isTotalOfDrinks(total, { date, count }, rows) {
  if (!date || !count || !/^total$/i.test(total.title)) return false;
  const totals = total.texts.map(Number);
  const holds = (sumAt) =>
    totals.every((sum, row) => !isDated(date.cells[row]) || sum === sumAt(row));
  const others = (row) => rows[row].filter((_, index) => index !== total.index);
  return (
    holds((row) => (totals[row - 1] ?? 0) + Number(count.texts[row])) ||
    holds((row) => others(row).reduce((sum, text) => sum + (Number(text) || 0), 0))
  );
}

/** Returns the `columns` by role, and the titles that fit a role left empty but whose cells do not. */
function takeColumns({ titles, rows }, region) {
  const readers = createReaders(region);
  const candidates = titles
    .flatMap((title, index) => title.roles.map((role) => ({ ...title, ...role, index })))
    .sort((a, b) => a.rank - b.rank || a.index - b.index);
  const columns = {};
  const isOpen = ({ role, index, isOfDrinks }) =>
    !isOfDrinks &&
    !columns[role] &&
    Object.values(columns).every((column) => column.index !== index);

  for (const reads of [mostlyReads, partlyReads]) {
    for (const candidate of candidates) {
      if (!isOpen(candidate)) continue;
      if (candidate.title.includes('\uFFFD')) throw notUtf8();
      if (!candidate.cells) {
        Object.assign(candidate, readColumn(rows, candidate.index, readers[candidate.role]));
        candidate.isOfDrinks = isTotalOfDrinks(candidate, columns, rows);
      }
      if (!candidate.isOfDrinks && reads(candidate)) columns[candidate.role] = candidate;
    }
  }
  const unread = candidates.filter((each) => isOpen(each) && each.distinct.length > 0);
  return { columns, unreadTitles: [...new Set(unread.map(({ title }) => title))] };
}

/** Whether each dated row that has all three makes its total of its count and its price. */
function multipliesUp({ date, count, price, total }) {
  const columns = [count, price, total];
  const numbersOf = columns.map(
    (column) =>
      column && memoize(({ digits }) => (digits ? numberIn(digits, column.decimalMark) : null)),
  );
  return (
    columns.every(Boolean) &&
    date.cells.every((cell, row) => {
      const [many, each, sum] = columns.map((column, index) => numbersOf[index](column.cells[row]));
      return !isDated(cell) || !many || !each || !sum || each.times(many).eq(sum);
    })
  );
}

/** A price comes before a total, which stands in where a row has none. */
function settlePrice(columns) {
  const { price, total } = columns;
  if (!price) return { price: total && { ...total, priceFor: 'row' } };
  if (!multipliesUp(columns)) {
    return { price: { ...price, priceFor: price.isEach && 'each' } };
  }
  const asTotal = memoize((cell) => (cell.digits ? { ...cell, isTotal: true } : BLANK));
  const cells = price.cells.map((cell, row) => (cell === BLANK ? asTotal(total.cells[row]) : cell));
  const isUsed = cells.some((cell) => cell.isTotal);
  return { price: { ...price, cells, priceFor: 'each' }, total: isUsed && total };
}

/** One price and one name. */
function settle({ price, total, drink, name, kind, note, loggedAt, ...others }) {
  return {
    ...others,
    ...settlePrice({ ...others, price, total }),
    loggedAt: others.time && loggedAt,
    name: drink ?? name ?? kind ?? note,
  };
}

/** "1,200" goes by the decimals of its own column, or else of the file's other numbers, or else the phone's. */
function setDecimalMarks(columns, rows, phoneMark) {
  const others = [columns.date, columns.time, ...NAME_ROLES.map((role) => columns[role])].map(
    (column) => column?.index,
  );
  const sample = rows
    .slice(0, ROWS_SAMPLED)
    .flatMap((row) =>
      row.filter((text, index) => !others.includes(index) && /^[\d., ]+$/.test(text)),
    );
  const fileMark = decimalMarkOf(sample.map(readAmount)) ?? phoneMark;
  for (const column of NUMBER_ROLES.map((role) => columns[role])) {
    if (column) column.decimalMark = decimalMarkOf(column.distinct) ?? fileMark;
  }
}

/** Returns `{ columns, unreadTitles }`, or refuses a table that is no log of drinks. */
export function chooseColumns(table, { region }, { decimalMark }) {
  const { columns: taken, unreadTitles } = takeColumns(table, region);
  if (!taken.date || !DRINK_ROLES.some((role) => taken[role])) {
    throw new UserError(noLogText({ ...table, unreadTitles, hasDates: Boolean(taken.date) }));
  }
  setDecimalMarks(taken, table.rows, decimalMark);
  return { columns: settle(taken), unreadTitles };
}
