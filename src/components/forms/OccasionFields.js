// When a drink was had, and whether someone else bought it.
import { useWatch } from 'react-hook-form';
import { wallTime } from '../../journal/stamps';
import { Labelled } from '../ui/Labelled';
import { FieldPair } from './FieldPair';
import { FreeChip } from './FreeChip';
import { TypedField } from './TypedField';

export function OccasionFields({ form }) {
  const shared = useWatch({ control: form.control, name: 'shared' });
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
      <Labelled label="Who paid">
        <FreeChip
          testID="drink-shared"
          isOn={shared}
          onPress={() => form.change({ shared: !shared })}
        />
      </Labelled>
    </FieldPair>
  );
}
