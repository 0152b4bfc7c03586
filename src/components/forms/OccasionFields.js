// Whether someone else bought a drink, and when it was had, unless that is now.
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { wallTime } from '../../journal/time/timestamps';
import { space } from '../../theme/metrics';
import { FieldFrame } from '../ui/inputs/FieldFrame';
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
      <FieldFrame label="Who paid">{chip}</FieldFrame>
    </FieldPair>
  );
}

const styles = StyleSheet.create({ alone: { alignSelf: 'center', marginBottom: space[4] } });
