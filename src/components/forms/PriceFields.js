// A currency and a price in it. The currency comes first, because changing it can replace the price.
import { useWatch } from 'react-hook-form';
import { format } from '../../lib/locale';
import { FieldFrame } from '../ui/inputs/FieldFrame';
import { CurrencyDropdown } from './CurrencyDropdown';
import { FieldPair } from './FieldPair';
import { TypedField } from './TypedField';

const describe = (minor, { currency, shared }) =>
  shared ? 'Shared, so no price is kept' : format.money(minor, currency);

export function PriceFields({ form, journal, label, testIDPrefix, onCurrency, onType }) {
  const currency = useWatch({ control: form.control, name: 'currency' });
  return (
    <FieldPair>
      <FieldFrame label="Currency">
        <CurrencyDropdown
          testID={`${testIDPrefix}-currency`}
          label="Currency"
          journal={journal}
          value={currency}
          onChange={onCurrency}
        />
      </FieldFrame>
      <TypedField
        testID={`${testIDPrefix}-price`}
        form={form}
        name="price"
        label={label}
        describe={describe}
        onChange={onType}
      />
    </FieldPair>
  );
}
