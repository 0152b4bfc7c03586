// Each typed field: the text that it opens with, and the yup schema that reads its text back.
import { number, ValidationError } from 'yup';
import { toMillilitres, volumeIn } from '../drinks/measures';
import { grouped } from '../format';
import { ABV_PCT, PRICE_MAJOR, RATE, VOLUME_ML } from '../limits';
import { decimalsOf, signsOf } from '../money/currencies';
import { toMajor, toMinor } from '../money/minorUnits';
import { numberText, parseNumber } from './parseNumber';

// A rate is stored as a JSON number, which keeps this many digits exactly.
const RATE_DIGITS = 15;
const MOST_OZ = Math.floor(volumeIn(VOLUME_ML.max, 'oz'));

/** Casts text through `parse`, which returns `{ value }` or the `{ error }` to show. */
export const parsedBy = (schema, parse) =>
  schema
    .transform((_, text) => parse(text).value ?? NaN)
    .typeError(({ originalValue }) => parse(originalValue).error);

/**
 * A field can open on a rounded number: while its text is `shown.text`, it keeps `shown.value`.
 * `faultOf` can refuse the exact number that was typed, before `convert` makes it the one to store.
 */
const typedNumber = ({ shown, faultOf, convert = Number, ...options }, { decimalMark }) =>
  parsedBy(number(), (text) => {
    if (text === shown?.text) return shown;
    const { value, error = faultOf?.(value) } = parseNumber(text, { ...options, decimalMark });
    return error ? { error } : { value: convert(value) };
  });

const within = (schema, { min, max }, message) => schema.min(min, message).max(max, message);

const span = ({ min, max }) => `from ${min} to ${grouped(max)}`;

/** A field that does not apply has this value, whatever its text. */
export const ignoredAs = (value) =>
  number()
    .nullable()
    .transform(() => value);

export const priceText = (minor, currency, { decimalMark }) =>
  minor === null ? '' : numberText(toMajor(minor, currency), decimalMark, decimalsOf(currency));

/** In minor units. */
export function priceField(currency, format) {
  const signs = [currency, ...signsOf(currency), format.currencySign(currency)];
  const convert = (major) => toMinor(major, currency);
  return typedNumber({ decimals: decimalsOf(currency), signs, currency, convert }, format).max(
    convert(PRICE_MAJOR.max),
    `A price can be at most ${grouped(PRICE_MAJOR.max)}.`,
  );
}

/** The values that put an exact size in the field, however its text is rounded. */
export const sizeValues = (ml, unit, { decimalMark }) => ({
  size: numberText(volumeIn(ml, unit), decimalMark),
  shownMl: ml,
});

/** In millilitres. */
export function sizeField(shownMl, unit, format) {
  const shown = { text: sizeValues(shownMl, unit, format).size, value: shownMl };
  const convert = (amount) => toMillilitres(amount, unit);
  const message = `A size runs ${span(VOLUME_ML)} ml${unit === 'oz' ? ` (${MOST_OZ} oz)` : ''}.`;
  return within(
    typedNumber({ decimals: 2, signs: [unit], shown, convert }, format),
    VOLUME_ML,
    message,
  );
}

export const abvText = (pct, { decimalMark }) => numberText(pct, decimalMark);

/** A restored drink can open with more decimals than may be typed. */
export function abvField(openedPct, format) {
  const shown = { text: abvText(openedPct, format), value: openedPct };
  return within(
    typedNumber({ decimals: 2, signs: ['%'], shown }, format),
    ABV_PCT,
    `ABV runs ${span(ABV_PCT)}%.`,
  );
}

/** The values that show a drink's price, size and ABV, in Setup as in the drink form. */
export const drinkValues = ({ price, currency, volumeMl, abvPct }, volumeUnit, format) => ({
  price: priceText(price, currency, format),
  currency,
  volumeUnit,
  ...sizeValues(volumeMl, volumeUnit, format),
  abv: abvText(abvPct, format),
  shownAbv: abvPct,
});

export const drinkFields = (format) => ({
  price: number().when(['shared', 'currency'], ([shared, currency]) =>
    shared ? ignoredAs(0) : priceField(currency, format),
  ),
  size: number().when(['shownMl', 'volumeUnit'], ([ml, unit]) => sizeField(ml, unit, format)),
  abv: number().when('shownAbv', ([shownAbv]) => abvField(shownAbv, format)),
});

export const countField = (range, format) =>
  within(typedNumber({ decimals: 0 }, format), range, `Choose a number ${span(range)}.`);

function faultOfRate(rate) {
  if (rate.eq(0)) return 'A rate must be above 0.';
  return !rate.prec(RATE_DIGITS).eq(rate) && `Use at most ${RATE_DIGITS} significant digits.`;
}

export const rateField = (shown, format) =>
  within(
    typedNumber({ decimals: Infinity, shown, faultOf: faultOfRate }, format),
    RATE,
    'A rate runs from a trillionth to a trillion.',
  );

/** What a field's text stands for as the form is now, or `undefined` if it would be refused. */
export function fieldValue(schema, name, values) {
  try {
    return schema.validateSyncAt(name, values);
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
  }
}
