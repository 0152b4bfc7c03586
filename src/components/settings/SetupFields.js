// The fields of Setup. Settings shows the same ones, a few `parts` at a time.
import { useWatch } from 'react-hook-form';
import { CurrencyDropdown } from '../forms/CurrencyDropdown';
import { PriceFields } from '../forms/PriceFields';
import { FieldFrame } from '../ui/inputs/FieldFrame';
import { RegionField } from './RegionField';
import { UnitFields } from './UnitFields';
import { useSetupChanges } from './useSetupChanges';

export function SetupFields({
  form,
  journal,
  isFirstSetup,
  parts = ['region', 'units', 'display'],
}) {
  const { onRegion, onCurrency, onDisplayCurrency } = useSetupChanges(form, journal, isFirstSetup);
  const displayCurrency = useWatch({ control: form.control, name: 'displayCurrency' });
  return (
    <>
      {parts.includes('region') && <RegionField form={form} onRegion={onRegion} />}
      <PriceFields
        form={form}
        journal={journal}
        label="Usual price"
        testIDPrefix="setup"
        onCurrency={onCurrency}
      />
      {parts.includes('units') && <UnitFields form={form} />}
      {parts.includes('display') && (
        <FieldFrame label="Show totals in" hint="Other currencies convert at rates that you enter.">
          <CurrencyDropdown
            testID="setup-display-currency"
            label="Show totals in"
            journal={journal}
            value={displayCurrency}
            onChange={onDisplayCurrency}
          />
        </FieldFrame>
      )}
    </>
  );
}
