// Each numeric field: the text that it opens with, and the stored value that its text stands for.
import { toMillilitres, volumeIn } from '../drinks/measures';
import { grouped } from '../format';
import { ABV_PCT, INTENTION, isWithin, PRICE_MAJOR, RATE, VOLUME_ML } from '../limits';
import { decimalsOf } from '../money/currencies';
import { toMajor, toMinor } from '../money/minorUnits';
import { numberText, readNumber } from './typedNumber';

// A rate is stored as a JSON number, which keeps this many digits exactly.
const RATE_DIGITS = 15;
const MOST_OZ = Math.floor(volumeIn(VOLUME_ML.max, 'oz'));

/** Reads a number, then lets `check` turn it into a `{ value }` or an `{ error }`. */
function readThen(text, options, check) {
  const reading = readNumber(text, options);
  return reading.error ? reading : check(reading.value);
}

const span = ({ min, max }) => `from ${min} to ${grouped(max)}`;

const inRange = (value, range, error) => (isWithin(value, range) ? { value } : { error });

export const priceText = (minor, currency, decimalMark) =>
  minor === null ? '' : numberText(toMajor(minor, currency), decimalMark, decimalsOf(currency));

export function readPrice(text, { currency, decimalMark }) {
  if (text.trim() === '') return { error: `Enter a price in ${currency}.` };
  return readThen(text, { decimals: decimalsOf(currency), decimalMark }, (major) =>
    major.gt(PRICE_MAJOR.max)
      ? { error: `A price can be at most ${grouped(PRICE_MAJOR.max)}.` }
      : { value: toMinor(major, currency) },
  );
}

export const sizeText = (ml, unit, decimalMark) => numberText(volumeIn(ml, unit), decimalMark);

/** The field shows a rounded size, so text that still reads as `shownMl` does keeps it exactly. */
export function readSize(text, { unit, shownMl, decimalMark }) {
  if (text === sizeText(shownMl, unit, decimalMark)) return { value: shownMl };
  const error = `A size runs ${span(VOLUME_ML)} ml${unit === 'oz' ? ` (${MOST_OZ} oz)` : ''}.`;
  return readThen(text, { decimals: 2, decimalMark }, (amount) =>
    inRange(toMillilitres(amount, unit), VOLUME_ML, error),
  );
}

export const readAbv = (text, { decimalMark }) =>
  readThen(text, { decimals: 2, decimalMark }, (pct) =>
    inRange(pct.toNumber(), ABV_PCT, `ABV runs ${span(ABV_PCT)}%.`),
  );

export const readIntention = (text, { decimalMark }) =>
  readThen(text, { decimals: 0, decimalMark }, (count) =>
    inRange(count.toNumber(), INTENTION, `Choose a number ${span(INTENTION)}.`),
  );

export const readRate = (text, { decimalMark }) =>
  readThen(text, { decimals: Infinity, decimalMark }, (rate) => {
    if (rate.eq(0)) return { error: 'A rate must be above 0.' };
    if (!rate.prec(RATE_DIGITS).eq(rate)) {
      return { error: `Use at most ${RATE_DIGITS} significant digits.` };
    }
    return inRange(rate.toNumber(), RATE, 'A rate runs from a trillionth to a trillion.');
  });
