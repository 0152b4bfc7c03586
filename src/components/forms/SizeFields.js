// A size and a strength, with the region's common sizes a tap away.
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { abvText, sizeValues } from '../../journal/forms/fields';
import { REGIONS } from '../../journal/settings/regions';
import { format } from '../../lib/locale';
import { space } from '../../theme/metrics';
import { ToggleChip } from '../ui/buttons/ToggleChip';
import { FieldPair } from './FieldPair';
import { InputField } from './InputField';

export function SizeFields({ form, settings: { region, volumeUnit }, testIDPrefix }) {
  const size = useWatch({ control: form.control, name: 'size' });
  return (
    <>
      <FieldPair>
        <InputField
          testID={`${testIDPrefix}-size`}
          form={form}
          name="size"
          label="Size"
          unit={volumeUnit}
          describe={(ml) => (volumeUnit === 'oz' || size !== String(ml)) && format.volume(ml, 'ml')}
        />
        <InputField
          testID={`${testIDPrefix}-abv`}
          form={form}
          name="abv"
          label="ABV"
          unit="%"
          describe={(pct, { abv }) => abv !== abvText(pct, format) && format.abv(pct)}
        />
      </FieldPair>
      <View role="radiogroup" aria-label="Common sizes" style={styles.sizes}>
        {REGIONS[region].commonSizesMl.map((ml) => {
          const values = sizeValues(ml, volumeUnit, format);
          return (
            <ToggleChip
              key={ml}
              role="radio"
              label={format.volume(ml, volumeUnit)}
              isOn={values.size === size}
              onPress={() => form.change(values)}
              style={styles.size}
            />
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sizes: { flexDirection: 'row', flexWrap: 'wrap', gap: space[8] },
  size: { flexGrow: 1, paddingHorizontal: space[8] },
});
