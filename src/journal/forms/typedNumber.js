// Reads a number as people type it, in any of the digits and marks that their keyboards have.
// Like every reader here it returns `{ value }` or `{ error }`.
import { Big } from 'big.js';

const MAX_LENGTH = 40;
// The code point of zero in Arabic, Persian, Thai and full-width digits.
const ZEROS = [0x660, 0x6f0, 0xe50, 0xff10];
const FOREIGN_DIGIT = /[\u0660-\u0669\u06F0-\u06F9\u0E50-\u0E59\uFF10-\uFF19]/g;
const FULL_WIDTH_MARKS = { '．': '.', '，': ',', '：': ':' };
// Text copied from a right-to-left page carries these unseen.
const DIRECTION_MARK = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

const DECIMAL_MARK = /[.,٫]/g;
const SPACER = /[\s'’٬]/g;
const IN_THREES = /^[1-9]\d{0,2}(_\d{3})+$/;
const IN_LAKHS = /^[1-9]\d?(_\d{2})+_\d{3}$/;
const UNCLEAR = /^[1-9]\d{0,2}[.,٫]\d{3}$/;

/** Trimmed text with Latin digits and marks. */
export function plainText(text) {
  const toLatin = (digit) => {
    const code = digit.charCodeAt(0);
    return code - ZEROS.findLast((zero) => zero <= code);
  };
  return text
    .replace(DIRECTION_MARK, '')
    .replace(FOREIGN_DIGIT, toLatin)
    .replace(/[．，：]/g, (mark) => FULL_WIDTH_MARKS[mark])
    .trim();
}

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

/** `decimals` is how many the field allows, and `decimalMark` is the phone's. The value is a Big. */
export function readNumber(typed, { decimals, decimalMark }) {
  if (typed.length > MAX_LENGTH) return { error: `Use at most ${MAX_LENGTH} characters.` };
  const text = plainText(typed);
  if (text === '') return { error: 'Enter a number.' };
  if (/^[-−–]/.test(text)) return { error: "It can't be negative." };
  if (/[^\d.,٫\s'’٬]/.test(text) || !/\d/.test(text)) {
    return { error: 'Use only digits and a decimal mark.' };
  }

  const [whole, fraction] = split(text);
  if (UNCLEAR.test(text) && !text.includes(decimalMark)) {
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

/** A number as a field shows it, in a form that `readNumber` reads back unchanged. */
export const numberText = (value, decimalMark, decimals) =>
  Big(value).toFixed(decimals).replace('.', decimalMark);
