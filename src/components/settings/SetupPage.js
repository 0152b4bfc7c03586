// The whole of Setup as a screen.
import { StyleSheet } from 'react-native';
import { space } from '../../theme/metrics';
import { AboveKeyboard } from '../ui/AboveKeyboard';
import { ActionButton } from '../ui/ActionButton';
import { Page } from '../ui/Page';
import { ScrollBody } from '../ui/ScrollBody';
import { TitleBar } from '../ui/TitleBar';
import { SetupFields } from './SetupFields';

export function SetupPage({ form, journal, isFirstSetup, onSave, onBack }) {
  return (
    <AboveKeyboard>
      <Page
        header={
          <TitleBar title="Setup" subtitle="What one tap on the glass will log" onBack={onBack} />
        }
      >
        <ScrollBody contentStyle={styles.fields}>
          <SetupFields form={form} journal={journal} isFirstSetup={isFirstSetup} />
          <ActionButton
            testID="setup-save"
            label={isFirstSetup ? 'Start my journal' : 'Save'}
            disabled={form.isSubmitting}
            onPress={form.submitTo(onSave)}
          />
        </ScrollBody>
      </Page>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.tight, paddingTop: space.tight } });
