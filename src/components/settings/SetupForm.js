// The whole of Setup as a screen. Its `children` follow the fields.
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/metrics';
import { CurrencyDropdown } from '../forms/CurrencyDropdown';
import { DrinkFields } from '../forms/DrinkFields';
import { DropdownField } from '../forms/DropdownField';
import { ActionButton } from '../ui/buttons/ActionButton';
import { FieldFrame } from '../ui/inputs/FieldFrame';
import { KeyboardAvoider } from '../ui/layout/KeyboardAvoider';
import { ScreenFrame } from '../ui/layout/ScreenFrame';
import { ScrollBody } from '../ui/layout/ScrollBody';
import { TitleBar } from '../ui/layout/TitleBar';
import { OPTIONS } from './options';
import { UnitFields } from './UnitFields';

export function UsualDrinkFields({ form, journal }) {
  const region = useWatch({ control: form.control, name: 'region' });
  return (
    <DrinkFields
      form={form}
      journal={journal}
      region={region}
      priceLabel="Usual price"
      testIDPrefix="setup"
    />
  );
}

export function SetupForm({ form, journal, saveLabel, onSave, onBack, children }) {
  const displayCurrency = useWatch({ control: form.control, name: 'displayCurrency' });
  const { isSubmitting } = useFormState({ control: form.control });
  const header = (
    <TitleBar title="Setup" subtitle="What one tap on the glass will log" onBack={onBack} />
  );
  const saveButton = (
    <ActionButton
      testID="setup-save"
      label={saveLabel}
      isBusy={isSubmitting}
      onPress={form.submitTo(onSave)}
    />
  );

  return (
    <KeyboardAvoider>
      <ScreenFrame header={header} footer={saveButton}>
        <ScrollBody contentStyle={styles.fields}>
          <DropdownField
            testID="setup-region"
            form={form}
            name="region"
            label="Region"
            options={OPTIONS.region}
          />
          <UsualDrinkFields form={form} journal={journal} />
          <UnitFields form={form} />
          <FieldFrame
            label="Show totals in"
            hint="Other currencies convert at rates that you enter."
          >
            <CurrencyDropdown
              testID="setup-display-currency"
              label="Show totals in"
              journal={journal}
              value={displayCurrency}
              onChange={(chosen) => form.change({ displayCurrency: chosen })}
            />
          </FieldFrame>
          {children}
        </ScrollBody>
      </ScreenFrame>
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space[4], paddingTop: space[8], paddingBottom: 0 },
});
