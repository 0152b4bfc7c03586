// The drink form, for the quick editor, for adding to a day and for editing. Each puts its own
// `children` above the fields that they share, and may have something `after` them.
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { FIELD_FOOT } from '../ui/inputs/FieldFrame';
import { DrinkFields } from './DrinkFields';
import { FormSheet } from './FormSheet';
import { InputField } from './InputField';
import { SharedChip } from './SharedChip';

export function DrinkSheet({ form, journal, priceLabel = 'Price', after, children, ...props }) {
  const shared = useWatch({ control: form.control, name: 'shared' });
  return (
    <FormSheet {...props} form={form} saveTestID="drink-save">
      <View>
        {children}
        <DrinkFields
          form={form}
          journal={journal}
          region={journal.settings.region}
          priceLabel={priceLabel}
          testIDPrefix="drink"
        />
        <View style={styles.row}>
          <View style={styles.name}>
            <InputField
              testID="drink-name"
              form={form}
              name="name"
              label="Name"
              placeholder="Optional"
              keyboardType="default"
              returnKeyType="done"
            />
          </View>
          <SharedChip
            testID="drink-shared"
            isOn={shared}
            onPress={() => form.change({ shared: !shared })}
            style={styles.chip}
          />
        </View>
        {after}
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: space[8],
    marginBottom: -space[8],
  },
  name: { flexGrow: 1, width: '45%' },
  chip: { minHeight: 50, marginBottom: FIELD_FOOT },
});
