// A size and a strength, with the region's common sizes a tap away.
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { sizeValues } from '../../journal/forms/commonFields';
import { REGIONS } from '../../journal/regions';
import { decimalMark, format } from '../../lib/locale';
import { space } from '../../theme/metrics';
import { Pill } from '../ui/Pill';
import { FieldPair } from './FieldPair';
import { TypedField } from './TypedField';

export function SizeFields({ form, settings: { region, volumeUnit }, handle }) {
  const size = useWatch({ control: form.control, name: 'size' });
  return (
    <>
      <FieldPair>
        <TypedField
          testID={`${handle}-size`}
          form={form}
          name="size"
          label="Size"
          unit={volumeUnit}
          describe={(ml) => format.volume(ml, 'ml')}
        />
        <TypedField
          testID={`${handle}-abv`}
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
            <Pill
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
  sizes: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tight, marginBottom: space.tight },
  size: { flexGrow: 1, paddingHorizontal: space.tight },
});
