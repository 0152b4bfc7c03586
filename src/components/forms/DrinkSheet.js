// The drink form, for the quick editor, for adding to a day and for editing. Each puts its own
// `children` above the fields that they share.
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/metrics';
import { FormSheet } from './FormSheet';
import { PriceFields } from './PriceFields';
import { SharedChip } from './SharedChip';
import { SizeFields } from './SizeFields';

export function DrinkSheet({ form, journal, children, ...props }) {
  const shared = useWatch({ control: form.control, name: 'shared' });
  return (
    <FormSheet {...props} form={form} saveTestID="drink-save">
      {children}
      <PriceFields form={form} journal={journal} label="Price" testIDPrefix="drink" />
      <SizeFields form={form} settings={journal.settings} testIDPrefix="drink" />
      <SharedChip
        testID="drink-shared"
        isOn={shared}
        onPress={() => form.change({ shared: !shared })}
        style={styles.chip}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ chip: { alignSelf: 'center', marginVertical: space[4] } });
