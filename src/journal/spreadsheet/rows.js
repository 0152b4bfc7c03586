// Turns a spreadsheet's rows into drinks, and counts by cause the rows that cannot be any.
import { Big } from 'big.js';
import { divideRounded } from '../decimal';
import { UserError } from '../errors';
import { grouped } from '../format';
import { MAX_DRINKS, VOLUME_ML } from '../limits';
import { memoize } from '../memoize';
import { BLANK, numberIn, unreadableIn } from './cells';
import { whenIn } from './dates';
import { costIn } from './prices';
import { BAD_SIZE, millilitresIn, percentIn } from './sizes';
import { isFilled } from './table';

const MAX_COUNT = 99;
const ONE = { count: 1, whole: 1, part: 0 };
const NO_DRINK = {};
const TOO_MANY = { fault: `a count over ${MAX_COUNT}` };
// An unquoted "5,50" has pushed the cells after it under the wrong titles.
const TOO_WIDE = { fault: 'more cells than there are columns' };

export function checkRoom(drinkCount) {
  if (drinkCount > MAX_DRINKS) {
    throw new UserError(
      `There is no room for that file: a journal holds at most ${grouped(MAX_DRINKS)} drinks.`,
    );
  }
}

const countIn =
  ({ decimalMark }) =>
  ({ digits }) => {
    const count = numberIn(digits, decimalMark);
    if (count.gt(MAX_COUNT)) return TOO_MANY;
    const part = count.mod(1);
    return { count: count.toNumber(), whole: count.minus(part).toNumber(), part: part.toNumber() };
  };

/** Returns a function from a row to what a reader makes of its cell in a column, if there is one. */
function byRow(column, makeReader) {
  if (!column) return () => BLANK;
  const read = makeReader(column);
  const valueOf = memoize((cell) => {
    if (cell === BLANK) return BLANK;
    return cell.fault ? unreadableIn(column) : read(cell);
  });
  return (row) => valueOf(column.cells[row]);
}

/** Returns a function from a row to NO_DRINK, or to all that it says and its first `fault`. */
function rowReader({ columns, titles, rows }, answers, { settings, clock }) {
  const whenOf = whenIn(columns, answers, { settings, clock });
  const costOf = costIn(columns, answers, settings);
  const amountOf = byRow(columns.count, countIn);
  const sizeOf = byRow(columns.size, (column) => millilitresIn(column, answers, settings));
  const abvOf = byRow(columns.abv, percentIn);
  const sharedOf = byRow(columns.shared, () => (cell) => cell);

  /** Whether a row with no count is a drink. A quiet day's row can have a note and a total of 0. */
  function tellsOfDrink({ size, abv, cost, name }) {
    if (size !== BLANK || cost.minor > 0 || cost.isShared || cost.fault) return true;
    if (name && columns.name.role !== 'note') return true;
    const isAtNoPrice = cost.minor === 0 && columns.price.role === 'price';
    return !columns.count && (abv !== BLANK || isAtNoPrice);
  }

  return (row) => {
    const cells = rows[row];
    if (cells.length > titles.length && cells.slice(titles.length).some(isFilled)) return TOO_WIDE;
    const given = amountOf(row);
    if (given.count === 0) return NO_DRINK;
    const amount = given === BLANK ? ONE : given;
    const when = whenOf(row);
    const size = sizeOf(row);
    const abv = abvOf(row);
    const cost = costOf(row);
    const shared = sharedOf(row);
    const name = columns.name?.cells[row].name;
    const fault =
      when.fault ?? amount.fault ?? size.fault ?? abv.fault ?? cost.fault ?? shared.fault;
    const said = { when, amount, size, abv, cost, shared, name, fault };
    return given === BLANK && !tellsOfDrink(said) ? NO_DRINK : said;
  };
}

/** The prices of a row's whole drinks and then of its part of one. A total is shared out to the penny. */
function pricesOf(minor, { count, whole, part }, isTotal) {
  const partPrice = part > 0 ? divideRounded(Big(minor).times(part), isTotal ? count : 1) : 0;
  const rest = isTotal ? minor - partPrice : minor * whole;
  const prices = [];
  for (let index = 0; index < whole; index += 1) {
    prices.push(Math.floor(rest / whole) + (index < rest % whole ? 1 : 0));
  }
  if (part > 0) prices.push(partPrice);
  return prices;
}

/**
 * Returns the file's `drinks`, each with what its row did not give, and the rows `leftOut` as
 * `{ cause, count, line }`.
 */
export function readDrinks(sheet, answers, { settings, clock }) {
  const read = rowReader(sheet, answers, { settings, clock });
  const isTotal = (answers.priceFor ?? sheet.columns.price?.priceFor) === 'row';
  const [drinks, leftOut] = [[], new Map()];

  function leaveOut(row, { fault: cause }) {
    if (!leftOut.has(cause)) leftOut.set(cause, { cause, count: 0, line: sheet.lineOf(row) });
    leftOut.get(cause).count += 1;
  }

  function add(row, { when, amount, size, abv, cost, shared, name }) {
    const ml = size.ml ?? settings.defaultVolumeMl;
    const partMl = amount.part > 0 ? Big(ml).times(amount.part).toNumber() : ml;
    if (partMl < VOLUME_ML.min) return leaveOut(row, BAD_SIZE);
    const isShared = Boolean(shared.isYes || cost.isShared);
    const minor = isShared ? 0 : (cost.minor ?? 0);
    pricesOf(minor, amount, cost.isTotal ?? isTotal).forEach((price, index) =>
      drinks.push({
        loggedAt: when.loggedAt,
        dayKey: when.dayKey,
        volumeMl: index < amount.whole ? ml : partMl,
        abvPct: abv.pct ?? settings.defaultAbvPct,
        price,
        currency: cost.currency,
        shared: isShared,
        name,
        hasTime: when.hasTime,
        hasSize: size !== BLANK,
        hasAbv: abv !== BLANK,
        hasPrice: isShared || cost.minor !== undefined,
        dropsPrice: isShared && cost.minor > 0,
      }),
    );
    checkRoom(drinks.length);
  }

  for (let row = 0; row < sheet.rows.length; row += 1) {
    const said = read(row);
    if (said.fault) leaveOut(row, said);
    else if (said !== NO_DRINK) add(row, said);
  }
  return { drinks, leftOut: [...leftOut.values()] };
}
