// What a row cost, and in which currency.
import { currenciesInUse } from '../drinks/history';
import { grouped } from '../format';
import { PRICE_MAJOR } from '../limits';
import { memoize } from '../memoize';
import {
  currenciesCalled,
  decimalsOf,
  isCurrencyCode,
  REGION_CURRENCIES,
} from '../money/currencies';
import { toMinor } from '../money/minorUnits';
import { BLANK, numberIn, readAmount, saysNothing, UNREADABLE, unreadableIn } from './cells';
import { isDated } from './dateCells';

const TOO_DEAR = { fault: `a price over ${grouped(PRICE_MAJOR.max)}` };
const UNCLEAR_CURRENCY = { fault: 'a price whose currency is unclear' };
// A spreadsheet's sums are right to this many digits: it can save 16.50 as 16.499999999999996.
const SOUND_DIGITS = 15;

/** The codes that are in every one of the lists. A list that is `undefined` rules nothing out. */
const inCommon = (...lists) =>
  lists.reduce((a, b) => (a && b ? a.filter((code) => b.includes(code)) : (a ?? b)), undefined);

/** A reader of prices, which gives `{ digits }` and the `codes` that its signs can stand for. */
export function createPriceReader() {
  const called = memoize(currenciesCalled);
  return (text) => {
    if (/^(?:free|shared)$/i.test(text)) return { digits: '0', isShared: true };
    const amount = readAmount(text);
    const codes = inCommon(...(amount.signs ?? []).map(called));
    if (!codes) return amount;
    return codes.length > 0 ? { ...amount, codes } : UNREADABLE;
  };
}

export function readCurrency(text) {
  if (saysNothing(text) && !/\p{Sc}/u.test(text)) return BLANK;
  const codes = currenciesCalled(text);
  if (codes.length > 0) return { codes };
  return isCurrencyCode(text) ? { codes: [text] } : UNREADABLE;
}

/**
 * Returns a function from a row to what `work(price, codes)` makes of its price's cell and the
 * currencies that it can be in: one if the file settles it, and `undefined` if the file says nothing.
 */
function byPriceAndCurrency({ price, currency }, { logCurrency }, work) {
  const inTitle = inCommon(...(price?.signs ?? []).map(currenciesCalled));

  function codesOf(priceCell, currencyCell) {
    const inRow = inCommon(priceCell.codes, currencyCell.codes);
    const inBoth = inCommon(inRow, inTitle);
    const codes = inBoth?.length > 0 ? inBoth : inRow;
    if (!codes || codes.includes(logCurrency)) return codes && [logCurrency];
    // "50k" and "P120" are seldom kyats and pula.
    if (!currencyCell.codes && /^[a-z]$/.test(priceCell.signs)) return [];
    const common = inCommon(codes, REGION_CURRENCIES);
    return common.length === 1 ? common : codes;
  }

  const resultOf = memoize((currencyCell) =>
    memoize((priceCell) => {
      if (priceCell.fault) return unreadableIn(price);
      if (currencyCell.fault) return unreadableIn(currency);
      return work(priceCell, codesOf(priceCell, currencyCell));
    }),
  );
  return (row) => resultOf(currency?.cells[row] ?? BLANK)(price?.cells[row] ?? BLANK);
}

const isPaid = ({ digits = '' }) => /[1-9]/.test(digits);

/** If the currency of some price is open, the answer to start on: a familiar one that fits, or the log currency. */
export function currencyQuestion(columns, journal) {
  const open = [];
  const note = byPriceAndCurrency(
    columns,
    journal.settings,
    (cell, codes) => isPaid(cell) && (!codes || codes.length > 1) && open.push(codes),
  );
  columns.date.cells.forEach((date, row) => isDated(date) && note(row));
  if (open.length === 0) return undefined;
  const fitting = open.includes(undefined) ? undefined : open[0];
  const familiar = [...currenciesInUse(journal), ...REGION_CURRENCIES];
  const [initial = journal.settings.logCurrency] = inCommon(familiar, fitting);
  return { title: columns.price.title, initial };
}

export function priceForQuestion({ price, count }) {
  if (!price || price.priceFor || !count) return undefined;
  const isSeveral = memoize(({ digits = '1' }) => !/^[01](?:[.,]0+)?$/.test(digits));
  const matters = count.cells.some((cell, row) => isSeveral(cell) && isPaid(price.cells[row]));
  return matters ? { title: price.title } : undefined;
}

/** Returns a function from a row to its `{ fault }`, or its `currency` with any price in `minor` units. */
export function costIn(columns, answers, settings) {
  return byPriceAndCurrency(columns, settings, (cell, codes) => {
    const currency = codes?.length === 1 ? codes[0] : (answers.currency ?? settings.logCurrency);
    if (cell === BLANK) return { currency };
    if (isPaid(cell) && codes?.includes(currency) === false) return UNCLEAR_CURRENCY;

    const major = numberIn(cell.digits, columns.price.decimalMark, decimalsOf(currency));
    if (major?.gt(PRICE_MAJOR.max)) return TOO_DEAR;
    const minor = major && toMinor(major.prec(SOUND_DIGITS), currency);
    if (!Number.isInteger(minor)) return unreadableIn(columns.price);
    return { currency, minor, isShared: cell.isShared, isTotal: cell.isTotal };
  });
}
