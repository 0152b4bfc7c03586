// Enters, edits or removes the rate of one row, whichever way round it was quoted.
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { rateForm, recordsToSave } from '../../journal/forms/rateForm';
import { quoteOf } from '../../journal/money/rateRows';
import { findLink, pairOf } from '../../journal/money/rates';
import { format } from '../../lib/locale';
import { space } from '../../theme/metrics';
import { FormSheet } from '../forms/FormSheet';
import { InputField } from '../forms/InputField';
import { useJournalForm } from '../forms/useJournalForm';
import { ActionButton } from '../ui/buttons/ActionButton';
import { ToggleChip } from '../ui/buttons/ToggleChip';
import { equation, preview } from './rateLabels';

export function RateSheet({ row, onSave, onRemove, onClose }) {
  const form = useJournalForm(() => rateForm(row, { format }));
  const isSwapped = useWatch({ control: form.control, name: 'isSwapped' });
  const { currency: from, displayCurrency: to } = quoteOf(row, isSwapped);

  async function remove(record) {
    if (await onRemove(record)) onClose();
  }

  const removeButtons = row.records.map((record) => (
    <ActionButton
      key={pairOf(record)}
      testID="rate-remove"
      label={row.link && !row.isWorkedOut ? 'Remove this rate' : `Remove ${equation(record)}`}
      kind="secondary"
      onPress={() => remove(record)}
    />
  ));

  return (
    <FormSheet
      form={form}
      title={`${row.currency} and ${row.displayCurrency}`}
      saveTestID="rate-save"
      onSave={onSave}
      onClose={onClose}
    >
      <InputField
        testID="rate-value"
        form={form}
        name="rate"
        label={`1 ${from} =`}
        unit={to}
        describe={(rate) =>
          preview(
            row,
            findLink(recordsToSave(row, { rate, isSwapped }), row.currency, row.displayCurrency),
          )
        }
      />
      <ToggleChip
        testID="rate-swap"
        icon="swap-horizontal"
        label={`Swap to 1 ${to} = … ${from}`}
        onPress={() => form.change({ isSwapped: !isSwapped })}
        style={styles.swap}
      />
      {removeButtons}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ swap: { alignSelf: 'center', marginBottom: space[8] } });
