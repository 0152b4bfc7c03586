// Setup at first launch. Saving it records the age confirmation too, and that opens Today.
import { usePreventRemove } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { useJournalForm } from '../../components/forms/useJournalForm';
import { SetupForm } from '../../components/settings/SetupForm';
import { ActionButton } from '../../components/ui/buttons/ActionButton';
import { useOneAtATime } from '../../components/ui/buttons/useOneAtATime';
import { setupForm } from '../../journal/forms/setupForm';
import { startingSettings } from '../../journal/settings/startingSettings';
import { format, home } from '../../lib/locale';
import { useActions, useJournal } from '../../store/hooks';
import { useRestore } from '../settings/useRestore';

export function FirstSetupScreen({ navigation }) {
  const stored = useJournal().journal;
  const { saveSettings } = useActions();
  const { pickExport, restoreDialog } = useRestore();
  const task = useOneAtATime();
  const settings = { ...(stored.settings ?? startingSettings(home)), ageConfirmed: true };
  const journal = { ...stored, settings };
  const form = useJournalForm(() => setupForm(journal, { format, isFirstSetup: true }));
  usePreventRemove(useFormState({ control: form.control }).isSubmitting, () => {});

  return (
    <SetupForm
      form={form}
      journal={journal}
      saveLabel="Start my journal"
      onSave={saveSettings}
      onBack={navigation.goBack}
    >
      <ActionButton
        {...task('restore', pickExport)}
        label="Restore from an export"
        kind="secondary"
      />
      {restoreDialog}
    </SetupForm>
  );
}
