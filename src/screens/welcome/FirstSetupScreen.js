// Setup at first launch. Saving it records the age confirmation too, and that opens Today.
import { useState } from 'react';
import { RestoreDialog } from '../../components/backup/RestoreDialog';
import { useJournalForm } from '../../components/forms/useJournalForm';
import { SetupForm } from '../../components/settings/SetupForm';
import { ActionButton } from '../../components/ui/buttons/ActionButton';
import { useOneAtATime } from '../../components/ui/buttons/useOneAtATime';
import { setupForm } from '../../journal/forms/settingsForms';
import { startingSettings } from '../../journal/settings/startingSettings';
import { format, home } from '../../lib/locale';
import { useActions, useJournal } from '../../store/hooks';

export function FirstSetupScreen({ navigation }) {
  const stored = useJournal().journal;
  const { saveSettings, offerRestore, restore } = useActions();
  const [offer, setOffer] = useState(null);
  const task = useOneAtATime();
  const settings = { ...(stored.settings ?? startingSettings(home)), ageConfirmed: true };
  const journal = { ...stored, settings };
  const form = useJournalForm(() => setupForm(journal, { format, isFirstSetup: true }));
  return (
    <SetupForm
      form={form}
      journal={journal}
      isFirstSetup
      onSave={saveSettings}
      onBack={navigation.goBack}
    >
      <ActionButton
        {...task('restore', async () => setOffer(await offerRestore()))}
        label="Restore from an export"
        kind="secondary"
      />
      {offer && <RestoreDialog offer={offer} onRestore={restore} onClose={() => setOffer(null)} />}
    </SetupForm>
  );
}
