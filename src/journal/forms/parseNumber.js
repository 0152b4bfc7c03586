// Reads a number as people type it, in any of the digits and marks that their keyboards have.
import { Big } from 'big.js';
import { isSpendable } from '../money/currencies';

const MAX_LENGTH = 40;
const NOT_ASCII = /[^ -~]/;
const ANY_DIGIT = /\p{Nd}/gu;
const FULL_WIDTH_MARKS = { '．': '.', '，': ',', '：': ':' };
// Text copied from a right-to-left page carries these unseen.
const DIRECTION_MARK = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

const DECIMAL_MARK = /[.,٫]/g;
const SPACER = /[\s'’٬]/g;
const IN_THREES = /^[1-9]\d{0,2}(_\d{3})+$/;
const IN_LAKHS = /^[1-9]\d?(_\d{2})+_\d{3}$/;
const UNCLEAR = /^[1-9]\d{0,2}[.,٫]\d{3}$/;

/** Unicode lists each script's digits in order from its zero. */
function toLatin(digit) {
  const code = digit.codePointAt(0);
  let place = 0;
  while (String.fromCodePoint(code - place - 1).match(ANY_DIGIT)) place += 1;
  return place % 10;
}

/** Trimmed text with Latin digits and marks. */
export function plainText(text) {
  if (!NOT_ASCII.test(text)) return text.trim();
  return text
    .replace(DIRECTION_MARK, '')
    .replace(ANY_DIGIT, toLatin)
    .replace(/[．，：]/g, (mark) => FULL_WIDTH_MARKS[mark])
    .trim();
}

/** Whether its one mark could as well group thousands as start the decimals. */
export const isUnclear = (text) => UNCLEAR.test(text);

/** Splits at the decimal mark: the last mark, unless it is repeated and so groups digits. */
function split(text) {
  const mark = text.match(DECIMAL_MARK)?.pop();
  const pieces = mark ? text.split(mark) : [];
  return pieces.length === 2 ? pieces : [text, ''];
}

function ungrouped(whole) {
  const marks = new Set(whole.match(DECIMAL_MARK));
  const groups = whole.replace(DECIMAL_MARK, '_').replace(SPACER, '_');
  const isSound = /^\d*$/.test(groups) || IN_THREES.test(groups) || IN_LAKHS.test(groups);
  return isSound && marks.size <= 1 ? groups.replaceAll('_', '') : null;
}

function tooManyDecimals(decimals) {
  const advice = decimals === 0 ? 'use a whole number' : `use at most ${decimals}`;
  return { error: `Too many decimal places: ${advice}.` };
}

/** Takes the longest of the signs that fits off each end. */
function withoutSigns(text, signs) {
  const options = signs
    .map((sign) => plainText(sign).toUpperCase())
    .sort((a, b) => b.length - a.length);
  const lengthOf = (fits) => options.find(fits)?.length ?? 0;
  const rest = text.slice(lengthOf((sign) => text.startsWith(sign)));
  return rest.slice(0, rest.length - lengthOf((sign) => rest.endsWith(sign))).trim();
}

const namesCurrency = (text) => /\p{Sc}/u.test(text) || isSpendable(text.replace(/[^A-Z]/g, ''));

/**
 * Returns `{ value }`, a Big, or `{ error }`. `decimals` is how many the field allows, `decimalMark`
 * is the phone's, `signs` may stand beside the number, and a price has a `currency`.
 */
export function parseNumber(typed, { decimals, decimalMark, signs = [], currency }) {
  if (typed.length > MAX_LENGTH) return { error: `Use at most ${MAX_LENGTH} characters.` };
  const text = withoutSigns(plainText(typed).toUpperCase(), signs);
  if (text === '') return { error: currency ? `Enter a price in ${currency}.` : 'Enter a number.' };
  if (currency && namesCurrency(text)) {
    return { error: `That is another currency: this price is in ${currency}.` };
  }
  if (/^[-−–]/.test(text)) return { error: "It can't be negative." };
  if (/[^\d.,٫\s'’٬]/.test(text) || !/\d/.test(text)) {
    return { error: 'Use only digits and a decimal mark.' };
  }

  const [whole, fraction] = split(text);
  if (isUnclear(text) && !text.includes(decimalMark)) {
    const thousands = whole + fraction;
    if (decimals < 3) return { value: Big(thousands) };
    const decimal = numberText(`${whole}.${fraction}`, decimalMark);
    return { error: `Is that ${decimal} or ${thousands}? Type the one you mean.` };
  }

  const digits = ungrouped(whole);
  if (digits === null || /\D/.test(fraction)) {
    return { error: 'Group digits in threes, with one decimal mark at most.' };
  }
  if (fraction.length > decimals) return tooManyDecimals(decimals);
  return { value: Big(`0${digits}.${fraction}0`) };
}

/** A number as a field shows it, in a form that `parseNumber` reads back unchanged. */
export const numberText = (value, decimalMark, decimals) =>
  Big(value).toFixed(decimals).replace('.', decimalMark);
