// What the readers of cells share, and the simplest of them. A reader turns a cell's text into BLANK,
// a `{ fault }` that keeps its row out, or an object of what the text says.
import { cleanName } from '../drinks/names';
import { isUnclear, parseNumber, plainText } from '../forms/parseNumber';

export const BLANK = {};
export const UNREADABLE = { fault: "a cell that can't be read" };

/** No date or amount is longer. */
export const MAX_CELL_LENGTH = 60;

const NOTHING = /^(?:[\p{Sc}\s?–—-]*|#?n\/?a|nan|null|none|unknown)$/iu;
const YES = /^(?:true|yes|y|1|x|[✓✔✅☑]\uFE0F?|shared|free)$/i;
const NO = /^(?:false|no|n|0|[✗✘❌☐]|paid)$/i;
const TALLY = /^(?:-?\d\d?(?:[.,/E+-]+\d+)*\+?|\d?[¼½¾])(?: (?:drink|beer|pint)s?)?$/;
const AMOUNT = /^([a-z]+\.|\D*?)([.,]?\d(?:.*\d)?)(?:[.,]-)?(\D*)$/;

export const unreadableIn = ({ title }) => ({
  fault: `a cell under “${title}” that can't be read`,
});

export const saysNothing = (text) => NOTHING.test(text);

/** A number's `digits` and the `signs` on either side of it: "33 cl", "£5.50", "4,5 %". */
export function readAmount(text) {
  if (saysNothing(text)) return BLANK;
  const match = text.length <= MAX_CELL_LENGTH && AMOUNT.exec(plainText(text).toLowerCase());
  if (!match || !numberIn(match[2], '.')) return UNREADABLE;
  // A question mark is what is left of a sign that the file's encoding lacked.
  const signs = [match[1], match[3]].map((sign) => sign.replace(/[\s.?]/g, ''));
  return { digits: match[2], signs: signs.filter(Boolean) };
}

/** A reader of amounts whose signs, run together, must match a pattern. */
export const amountWith = (pattern) => (text) => {
  const amount = readAmount(text);
  return amount.signs?.length > 0 && !pattern.test(amount.signs.join('')) ? UNREADABLE : amount;
};

/** The digits as a Big with all its decimals, except that "1,200" reads as in a field of `decimals`. */
export function numberIn(digits, decimalMark, decimals = digits.includes(decimalMark) ? 3 : 0) {
  return parseNumber(digits, { decimalMark, decimals: isUnclear(digits) ? decimals : Infinity })
    .value;
}

/** The decimal mark that some amounts use, unless they show none or both. */
export function decimalMarkOf(amounts) {
  const marks = new Set();
  for (const { digits = '' } of amounts) {
    const mark = /([.,])\d+$/.exec(digits)?.[1];
    if (mark && !isUnclear(digits) && digits.split(mark).length === 2) marks.add(mark);
  }
  return marks.size === 1 ? [...marks][0] : undefined;
}

export function readYesOrNo(text) {
  if (YES.test(text)) return { isYes: true };
  if (NO.test(text)) return { isYes: false };
  return saysNothing(text) ? BLANK : UNREADABLE;
}

/** An apostrophe keeps a spreadsheet from running a name as a formula. */
export const escapeFormula = (name) => name.replace(/^(?='*[=+@-])/, "'");

export function readName(text) {
  const name = cleanName(text.replace(/^'(?='*[=+@-])/, ''));
  return name ? { name } : BLANK;
}

/** A column of nothing but ticks and tallies holds no names. */
export function readDrink(text) {
  if (saysNothing(text) || NO.test(text)) return BLANK;
  return { ...readName(text), isTally: YES.test(text) || TALLY.test(text) };
}
