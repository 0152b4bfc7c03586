// The sheet that a row of Settings opens.
import { format } from '../../lib/locale';
import { FormSheet } from '../forms/FormSheet';
import { useJournalForm } from '../forms/useJournalForm';

export function SettingSheet({ row, journal, ...props }) {
  const form = useJournalForm(() => row.createForm(journal, { format }));
  return (
    <FormSheet {...props} form={form} title={row.label} saveTestID="setting-save">
      {row.renderFields(form, journal)}
    </FormSheet>
  );
}
