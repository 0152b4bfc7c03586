// The fields of Setup. Settings shows the same price, with fewer `extras` around it.
import { useWatch } from 'react-hook-form';
import { format } from '../../lib/locale';
import { CurrencyDropdown } from '../forms/CurrencyDropdown';
import { DropdownField } from '../forms/DropdownField';
import { PriceFields } from '../forms/PriceFields';
import { FieldFrame } from '../ui/inputs/FieldFrame';
import { OPTIONS } from './options';
import { UnitFields } from './UnitFields';

export function SetupFields({ form, journal, extras = ['region', 'units', 'display'] }) {
  const { defaultVolumeMl, volumeUnit, displayCurrency } = useWatch({ control: form.control });
  return (
    <>
      {extras.includes('region') && (
        <DropdownField
          testID="setup-region"
          form={form}
          name="region"
          label="Region"
          options={OPTIONS.region}
          hint={`A tap logs ${format.volume(defaultVolumeMl, volumeUnit)}.`}
        />
      )}
      <PriceFields form={form} journal={journal} label="Usual price" testIDPrefix="setup" />
      {extras.includes('units') && <UnitFields form={form} />}
      {extras.includes('display') && (
        <FieldFrame label="Show totals in" hint="Other currencies convert at rates that you enter.">
          <CurrencyDropdown
            testID="setup-display-currency"
            label="Show totals in"
            journal={journal}
            value={displayCurrency}
            onChange={(chosen) => form.change({ displayCurrency: chosen })}
          />
        </FieldFrame>
      )}
    </>
  );
}
