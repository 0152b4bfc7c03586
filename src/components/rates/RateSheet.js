// Enters, edits or removes the rate of one row. Typing either of its readings works out the other.
import { useState } from 'react';
import { rateForm, readingsOf, recordsToSave } from '../../journal/forms/rateForm';
import { findLink } from '../../journal/money/rates';
import { format } from '../../lib/locale';
import { FormSheet } from '../forms/FormSheet';
import { InputField } from '../forms/InputField';
import { useJournalForm } from '../forms/useJournalForm';
import { ConfirmDialog } from '../ui/overlays/ConfirmDialog';
import { equation, preview } from './rateLabels';

const TEST_IDS = { rate: 'rate-value', inverse: 'rate-inverse' };

export function RateSheet({ row, onSave, onRemove, onClose }) {
  const form = useJournalForm(() => rateForm(row, { format }));
  const [isAsking, setAsking] = useState(false);
  const { currency, displayCurrency, record } = row;

  const previewOf = (name, rate) =>
    preview(row, findLink(recordsToSave(row, name, rate), currency, displayCurrency));

  async function remove() {
    if (await onRemove(record)) onClose();
  }

  return (
    <>
      <FormSheet
        form={form}
        title={`${currency} and ${displayCurrency}`}
        subtitle="Type it either way round"
        saveTestID="rate-save"
        deleteButton={
          record && {
            testID: 'rate-remove',
            label: 'Remove this rate',
            onPress: () => setAsking(true),
          }
        }
        onSave={onSave}
        onClose={onClose}
      >
        {Object.entries(readingsOf(row)).map(([name, pair]) => (
          <InputField
            key={name}
            testID={TEST_IDS[name]}
            form={form}
            name={name}
            label={`1 ${pair.currency} =`}
            unit={pair.displayCurrency}
            describe={(rate) => rate && previewOf(name, rate)}
          />
        ))}
      </FormSheet>
      {isAsking && (
        <ConfirmDialog
          title="Remove this rate?"
          text={`Totals will no longer use ${equation(record)}. Your drinks stay as they were logged.`}
          confirmLabel="Remove"
          onConfirm={remove}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
