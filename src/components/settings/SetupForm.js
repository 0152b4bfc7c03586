// The whole of Setup as a screen.
import { StyleSheet } from 'react-native';
import { space } from '../../theme/metrics';
import { ActionButton } from '../ui/buttons/ActionButton';
import { KeyboardAvoider } from '../ui/layout/KeyboardAvoider';
import { ScreenFrame } from '../ui/layout/ScreenFrame';
import { ScrollBody } from '../ui/layout/ScrollBody';
import { TitleBar } from '../ui/layout/TitleBar';
import { SetupFields } from './SetupFields';

export function SetupForm({ form, journal, isFirstSetup, onSave, onBack, children }) {
  return (
    <KeyboardAvoider>
      <ScreenFrame
        header={
          <TitleBar title="Setup" subtitle="What one tap on the glass will log" onBack={onBack} />
        }
      >
        <ScrollBody contentStyle={styles.fields}>
          <SetupFields form={form} journal={journal} />
          <ActionButton
            testID="setup-save"
            label={isFirstSetup ? 'Start my journal' : 'Save'}
            isBusy={form.isSubmitting}
            onPress={form.submitTo(onSave)}
          />
          {children}
        </ScrollBody>
      </ScreenFrame>
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({ fields: { gap: space[8], paddingTop: space[8] } });
