// Setup, reached again from Settings. Saving leads to Today; leaving with changes asks first.
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { DiscardDialog } from '../../components/forms/DiscardDialog';
import { useJournalForm } from '../../components/forms/useJournalForm';
import { SetupForm } from '../../components/settings/SetupForm';
import { setupForm } from '../../journal/forms/setupForm';
import { format } from '../../lib/locale';
import { useActions, useJournal } from '../../store/hooks';

export function SetupScreen({ navigation }) {
  const { journal } = useJournal();
  const { saveSettings } = useActions();
  const form = useJournalForm(() => setupForm(journal, { format }));
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [isAsking, setAsking] = useState(false);
  const [outcome, setOutcome] = useState(null);

  usePreventRemove((isDirty || isSubmitting) && !outcome, () => setAsking(!isSubmitting));
  useEffect(() => {
    if (outcome === 'saved') navigation.popTo('Tabs', { screen: 'Today' });
    if (outcome === 'discarded') navigation.goBack();
  }, [outcome, navigation]);

  async function save(settings) {
    if (await saveSettings(settings)) setOutcome('saved');
  }

  return (
    <>
      <SetupForm
        form={form}
        journal={journal}
        saveLabel="Save"
        onSave={save}
        onBack={navigation.goBack}
      />
      {isAsking && !outcome && (
        <DiscardDialog onDiscard={() => setOutcome('discarded')} onKeep={() => setAsking(false)} />
      )}
    </>
  );
}
