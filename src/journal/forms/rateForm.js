// The form for one row of the rates editor. Its result is the records to save, without their date.
import { defineForm } from './defineForm';
import { readRate } from './typedFields';
import { numberText } from './typedNumber';

export function rateForm({ currency, displayCurrency, link, rate }, decimalMark) {
  const opened = link ? numberText(rate, decimalMark) : '';
  // A worked-out rate is shown rounded, so saving it unedited keeps the records behind it.
  const isUnedited = (values) => Boolean(link) && values.rate === opened;

  function read(values) {
    if (isUnedited(values)) return { value: link.parts };
    const { value: perDisplayUnit, error } = readRate(values.rate, { decimalMark });
    return error ? { error } : { value: [{ currency, displayCurrency, perDisplayUnit }] };
  }

  return defineForm({
    initial: { rate: opened },
    readers: { rate: read },
    toResult: (values) => values.rate,
  });
}
