// A currency and a price in it. The currency comes first, because changing it can replace the price.
import { useWatch } from 'react-hook-form';
import { priceText } from '../../journal/forms/fields';
import { toMajor } from '../../journal/money/minorUnits';
import { format } from '../../lib/locale';
import { FieldFrame } from '../ui/inputs/FieldFrame';
import { CurrencyDropdown } from './CurrencyDropdown';
import { FieldPair } from './FieldPair';
import { InputField } from './InputField';

function describe(minor, { price, currency, shared }) {
  if (shared) return 'Shared, so not kept';
  // Thousands are easier to check once they are grouped.
  const isPlain = price === priceText(minor, currency, format) && toMajor(minor, currency).lt(1000);
  return !isPlain && format.money(minor, currency);
}

export function PriceFields({ form, journal, label, testIDPrefix }) {
  const currency = useWatch({ control: form.control, name: 'currency' });
  return (
    <FieldPair>
      <FieldFrame label="Currency">
        <CurrencyDropdown
          testID={`${testIDPrefix}-currency`}
          label="Currency"
          journal={journal}
          value={currency}
          onChange={(chosen) => form.change({ currency: chosen })}
        />
      </FieldFrame>
      <InputField
        testID={`${testIDPrefix}-price`}
        form={form}
        name="price"
        label={label}
        describe={describe}
      />
    </FieldPair>
  );
}
