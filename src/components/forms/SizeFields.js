// A size and a strength, with the region's common sizes a tap away.
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { sizeValues } from '../../journal/forms/commonFields';
import { REGIONS } from '../../journal/settings/regions';
import { decimalMark, format } from '../../lib/locale';
import { space } from '../../theme/metrics';
import { ToggleChip } from '../ui/buttons/ToggleChip';
import { FieldPair } from './FieldPair';
import { TypedField } from './TypedField';

export function SizeFields({ form, settings: { region, volumeUnit }, testIDPrefix }) {
  const size = useWatch({ control: form.control, name: 'size' });
  return (
    <>
      <FieldPair>
        <TypedField
          testID={`${testIDPrefix}-size`}
          form={form}
          name="size"
          label="Size"
          unit={volumeUnit}
          describe={(ml) => format.volume(ml, 'ml')}
        />
        <TypedField
          testID={`${testIDPrefix}-abv`}
          form={form}
          name="abv"
          label="ABV"
          unit="%"
          describe={format.abv}
        />
      </FieldPair>
      <View role="radiogroup" aria-label="Common sizes" style={styles.sizes}>
        {REGIONS[region].commonSizesMl.map((ml) => {
          const values = sizeValues(ml, volumeUnit, decimalMark);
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
  sizes: { flexDirection: 'row', flexWrap: 'wrap', gap: space[8], marginBottom: space[8] },
  size: { flexGrow: 1, paddingHorizontal: space[8] },
});
