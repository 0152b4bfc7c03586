// A drink's price, currency, size and ABV, with the region's common sizes a tap away.
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { abvText, priceText, sizeValues } from '../../journal/forms/fields';
import { toMajor } from '../../journal/money/minorUnits';
import { COMMON_SIZES } from '../../journal/settings/regions';
import { format } from '../../lib/locale';
import { space } from '../../theme/metrics';
import { ToggleChip } from '../ui/buttons/ToggleChip';
import { CurrencyDropdown } from './CurrencyDropdown';
import { FieldRow } from './FieldRow';
import { InputField } from './InputField';

function describePrice(minor, { price, currency, shared, offered }) {
  if (shared) return 'Shared, so not kept';
  if (minor === offered?.price && currency === offered.currency) return 'Your usual price';
  // Thousands are easier to check once they are grouped.
  const isPlain = price === priceText(minor, currency, format) && toMajor(minor, currency).lt(1000);
  return !isPlain && format.money(minor, currency);
}

const describeSize = (ml, { size, volumeUnit }) =>
  (volumeUnit === 'oz' || size !== String(ml)) && format.volume(ml, 'ml');

const describeAbv = (pct, { abv }) => abv !== abvText(pct, format) && format.abv(pct);

export function DrinkFields({ form, journal, region, priceLabel, testIDPrefix }) {
  const [currency, size, unit] = useWatch({
    control: form.control,
    name: ['currency', 'size', 'volumeUnit'],
  });
  const renderInput = (name, props) => (
    <InputField {...props} testID={`${testIDPrefix}-${name}`} form={form} name={name} />
  );
  const currencyDropdown = (
    <CurrencyDropdown
      testID={`${testIDPrefix}-currency`}
      label="Currency"
      isInline
      journal={journal}
      value={currency}
      onChange={(chosen) => form.change({ currency: chosen })}
    />
  );

  function renderSize([label, ml]) {
    const values = sizeValues(ml, unit, format);
    return (
      <ToggleChip
        key={ml}
        role="radio"
        label={label}
        detail={format.volume(ml, unit)}
        isOn={values.size === size}
        onPress={() => form.change(values)}
        style={styles.size}
      />
    );
  }

  return (
    <View>
      <FieldRow widths={[156, 164]}>
        {renderInput('price', {
          label: priceLabel,
          describe: describePrice,
          after: currencyDropdown,
        })}
        <FieldRow widths={[70, 70]}>
          {renderInput('size', { label: 'Size', describe: describeSize, unit })}
          {renderInput('abv', { label: 'ABV', describe: describeAbv, unit: '%' })}
        </FieldRow>
      </FieldRow>
      <View role="radiogroup" aria-label="Common sizes" style={styles.sizes}>
        {Object.entries(COMMON_SIZES[region]).map(renderSize)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sizes: { flexDirection: 'row', flexWrap: 'wrap', gap: space[8], marginBottom: space[16] },
  size: { flexGrow: 1, minWidth: '22%', paddingHorizontal: space[4] },
});
