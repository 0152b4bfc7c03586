// Whether someone else bought a drink, and when it was had, unless that is now.
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { wallTime } from '../../journal/stamps';
import { space } from '../../theme/metrics';
import { Labelled } from '../ui/Labelled';
import { FieldPair } from './FieldPair';
import { FreeChip } from './FreeChip';
import { TypedField } from './TypedField';

export function OccasionFields({ form }) {
  const shared = useWatch({ control: form.control, name: 'shared' });
  const chip = (
    <FreeChip
      testID="drink-shared"
      isOn={shared}
      onPress={() => form.change({ shared: !shared })}
    />
  );
  if (!('time' in form.initial)) return <View style={styles.alone}>{chip}</View>;

  return (
    <FieldPair>
      <TypedField
        testID="drink-time"
        form={form}
        name="time"
        label="Time"
        keyboardType="numbers-and-punctuation"
        describe={wallTime}
      />
      <Labelled label="Who paid">{chip}</Labelled>
    </FieldPair>
  );
}

const styles = StyleSheet.create({ alone: { alignSelf: 'center', marginBottom: space.hair } });
