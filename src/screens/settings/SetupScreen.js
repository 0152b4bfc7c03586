// Setup, reached again from Settings. Leaving it with unsaved changes asks first.
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { DiscardQuestion } from '../../components/forms/DiscardQuestion';
import { useDefinedForm } from '../../components/forms/useDefinedForm';
import { SetupPage } from '../../components/settings/SetupPage';
import { setupForm } from '../../journal/forms/settingsForms';
import { decimalMark } from '../../lib/locale';
import { useActions } from '../../store/context';
import { useJournal } from '../useJournal';

export function SetupScreen({ navigation }) {
  const { journal } = useJournal();
  const { saveSettings } = useActions();
  const form = useDefinedForm(() => setupForm(journal.settings, decimalMark));
  const [isAsking, setAsking] = useState(false);
  const [isFinished, setFinished] = useState(false);

  usePreventRemove(form.isDirty && !isFinished, () => setAsking(true));
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return (
    <>
      <SetupPage
        form={form}
        journal={journal}
        onSave={async (settings) => setFinished(await saveSettings(settings))}
        onBack={navigation.goBack}
      />
      {isAsking && !isFinished && (
        <DiscardQuestion onDiscard={() => setFinished(true)} onKeep={() => setAsking(false)} />
      )}
    </>
  );
}
