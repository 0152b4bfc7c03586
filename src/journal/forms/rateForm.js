// The form for one row of the rates editor. It holds both readings, `rate` and `inverse`, and the one
// that was last `typed` is the one stored. Its result is the records to save, without their date.
import { number, object } from 'yup';
import { workedOutRate } from '../money/rateRows';
import { fieldValue, ignoredAs, rateField } from './fields';
import { numberText } from './parseNumber';

const OTHER = { rate: 'inverse', inverse: 'rate' };

/** The pair that each of the two fields quotes. */
export const readingsOf = ({ currency, displayCurrency }) => ({
  rate: { currency, displayCurrency },
  inverse: { currency: displayCurrency, displayCurrency: currency },
});

/** A worked-out rate is shown rounded, so unedited it keeps the records that it comes from. */
export function recordsToSave(row, typed, perDisplayUnit) {
  const pair = readingsOf(row)[typed];
  const isUnedited =
    pair.currency === row.quote?.currency && perDisplayUnit === row.quote.perDisplayUnit;
  return isUnedited ? row.link.path : [{ ...pair, perDisplayUnit }];
}

export function rateForm(row, { format }) {
  const { quote } = row;
  const textOf = (value) => numberText(value, format.decimalMark);
  const shown = quote && { value: quote.perDisplayUnit, text: textOf(quote.perDisplayUnit) };

  const field = (name) =>
    number().when('typed', ([typed]) =>
      typed === name ? rateField(shown, format) : ignoredAs(null),
    );
  const schema = object({ rate: field('rate'), inverse: field('inverse') });

  function valuesFor(typed, text) {
    const values = { typed, [typed]: text };
    const rate = fieldValue(schema, typed, values);
    return { ...values, [OTHER[typed]]: rate ? textOf(workedOutRate(1, rate)) : '' };
  }

  const opensOn = quote?.currency === row.displayCurrency ? 'inverse' : 'rate';
  return {
    defaultValues: valuesFor(opensOn, shown?.text ?? ''),
    schema,
    followChange: (_, changes) => valuesFor(...Object.entries(changes)[0]),
    toResult: (values) => recordsToSave(row, values.typed, values[values.typed]),
  };
}
