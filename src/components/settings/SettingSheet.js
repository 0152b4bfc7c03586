// The sheet that a row of Settings opens.
import { decimalMark } from '../../lib/locale';
import { FormSheet } from '../forms/FormSheet';
import { useDefinedForm } from '../forms/useDefinedForm';

export function SettingSheet({ row, journal, ...props }) {
  const form = useDefinedForm(() => row.define(journal.settings, decimalMark));
  return (
    <FormSheet {...props} form={form} title={row.label} saveTestID="setting-save">
      {row.fields(form, journal)}
    </FormSheet>
  );
}
