// The form for one row of the rates editor. Its result is the records to save, without their date.
import { number, object } from 'yup';
import { quoteOf } from '../money/rateRows';
import { rateField } from './fields';
import { numberText } from './parseNumber';

/** A rate that is worked out or turned over is shown rounded, so unedited it keeps its records. */
export function recordsToSave(row, { rate, isSwapped }) {
  const quote = quoteOf(row, isSwapped);
  return rate === quote.perDisplayUnit ? row.link.path : [{ ...quote, perDisplayUnit: rate }];
}

/** While `isSwapped`, the field is how much of the row's currency 1 of the display currency buys. */
export function rateForm(row, { format }) {
  const { link } = row;

  function shownFor(isSwapped) {
    const { perDisplayUnit: value } = quoteOf(row, isSwapped);
    return link && { value, text: numberText(value, format.decimalMark) };
  }

  return {
    defaultValues: { isSwapped: row.isSwapped, rate: shownFor(row.isSwapped)?.text ?? '' },
    schema: object({
      rate: number().when('isSwapped', ([isSwapped]) => rateField(shownFor(isSwapped), format)),
    }),

    // A typed number was meant for the way round that is chosen next. The stored one turns over.
    followChange(values, changes) {
      const isUnedited = values.rate === shownFor(values.isSwapped)?.text;
      return 'isSwapped' in changes && isUnedited
        ? { ...changes, rate: shownFor(changes.isSwapped).text }
        : changes;
    },

    toResult: (values) => recordsToSave(row, values),
  };
}
