// Enters, edits or removes the rate of one row. Typing either of its readings works out the other.
import { useState } from 'react';
import { FormSheet } from '../../components/forms/FormSheet';
import { InputField } from '../../components/forms/InputField';
import { useJournalForm } from '../../components/forms/useJournalForm';
import { equation, preview } from '../../components/rates/rateLabels';
import { ConfirmDialog } from '../../components/ui/overlays/ConfirmDialog';
import { rateForm, readingsOf, recordsToSave } from '../../journal/forms/rateForm';
import { findLink } from '../../journal/money/rates';
import { format } from '../../lib/locale';
import { useActions } from '../../store/hooks';

const TEST_IDS = { rate: 'rate-value', inverse: 'rate-inverse' };

export function RateSheet({ row, onClose }) {
  const { saveRates, removeRate } = useActions();
  const form = useJournalForm(() => rateForm(row, { format }));
  const [isAsking, setAsking] = useState(false);
  const { currency, displayCurrency, record } = row;

  const previewOf = (name, rate) =>
    preview(row, findLink(recordsToSave(row, name, rate), currency, displayCurrency));

  async function remove() {
    if (await removeRate(record)) onClose();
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
        onSave={saveRates}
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
