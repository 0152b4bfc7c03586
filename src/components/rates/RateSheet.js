// Enters, edits or removes the rate of one row.
import { rateForm } from '../../journal/forms/rateForm';
import { findLink, pairOf } from '../../journal/money/rates';
import { decimalMark } from '../../lib/locale';
import { FormSheet } from '../forms/FormSheet';
import { TypedField } from '../forms/TypedField';
import { useDefinedForm } from '../forms/useDefinedForm';
import { ActionButton } from '../ui/buttons/ActionButton';
import { preview, recordEquation } from './rateLabels';

export function RateSheet({ row, onSave, onRemove, onClose }) {
  const { currency, displayCurrency, link, isWorkedOut } = row;
  const form = useDefinedForm(() => rateForm(row, decimalMark));

  async function remove(record) {
    if (await onRemove(record)) onClose();
  }

  const removeButtons = link?.parts.map((record) => (
    <ActionButton
      key={pairOf(record)}
      testID="rate-remove"
      label={isWorkedOut ? `Remove ${recordEquation(record)}` : 'Remove this rate'}
      kind="secondary"
      onPress={() => remove(record)}
    />
  ));

  return (
    <FormSheet
      form={form}
      title={`${currency} to ${displayCurrency}`}
      saveTestID="rate-save"
      extra={removeButtons}
      onSave={onSave}
      onClose={onClose}
    >
      <TypedField
        testID="rate-value"
        form={form}
        name="rate"
        label={`1 ${currency} is worth`}
        unit={displayCurrency}
        describe={(records) => preview(row, findLink(records, currency, displayCurrency))}
      />
    </FormSheet>
  );
}
