// The drink form, for the quick editor, for adding to a day and for editing. `define` says which.
import { useRef } from 'react';
import { currencyChange } from './currencyChange';
import { FormSheet } from './FormSheet';
import { OccasionFields } from './OccasionFields';
import { PriceFields } from './PriceFields';
import { SizeFields } from './SizeFields';
import { useDefinedForm } from './useDefinedForm';

export function DrinkSheet({ define, journal, ...props }) {
  const form = useDefinedForm(define);

  // A price typed just now was meant for the currency that is chosen next.
  const isPriceTyped = useRef(false);
  const changeCurrency = (currency) =>
    form.change(isPriceTyped.current ? { currency } : currencyChange(form, journal, currency));

  return (
    <FormSheet {...props} form={form} saveTestID="drink-save">
      <OccasionFields form={form} />
      <PriceFields
        form={form}
        journal={journal}
        label="Price"
        testIDPrefix="drink"
        onCurrency={changeCurrency}
        onType={() => (isPriceTyped.current = true)}
      />
      <SizeFields form={form} settings={journal.settings} testIDPrefix="drink" />
    </FormSheet>
  );
}
