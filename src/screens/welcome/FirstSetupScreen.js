// Setup at first launch. Saving it records the age confirmation too, and that opens Today.
import { useDefinedForm } from '../../components/forms/useDefinedForm';
import { SetupForm } from '../../components/settings/SetupForm';
import { setupForm } from '../../journal/forms/settingsForms';
import { startingSettings } from '../../journal/settings/startingSettings';
import { decimalMark, home } from '../../lib/locale';
import { useActions, useJournal } from '../../store/hooks';

export function FirstSetupScreen({ navigation }) {
  const { journal } = useJournal();
  const { saveSettings } = useActions();
  const settings = { ...(journal.settings ?? startingSettings(home)), ageConfirmed: true };
  const form = useDefinedForm(() => setupForm(settings, decimalMark));
  return (
    <SetupForm
      form={form}
      journal={{ ...journal, settings }}
      isFirstSetup
      onSave={saveSettings}
      onBack={navigation.goBack}
    />
  );
}
