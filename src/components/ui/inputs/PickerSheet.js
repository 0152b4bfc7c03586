// iOS's wheel, in a sheet. Only Done chooses: spinning past an option must not, since a change of
// currency clears a price.
import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { usePalette } from '../../../theme/PaletteProvider';
import { ActionButton } from '../buttons/ActionButton';
import { BottomSheet } from '../overlays/BottomSheet';

export function PickerSheet({ label, listOptions, value, onChange, onClose, testID }) {
  const { color } = usePalette();
  const [options] = useState(listOptions);
  const [spunTo, setSpunTo] = useState(value);

  function choose() {
    onClose();
    onChange(spunTo);
  }

  return (
    <BottomSheet title={label} onDismiss={onClose}>
      <Picker
        testID={testID}
        accessibilityLabel={label}
        selectedValue={spunTo}
        onValueChange={(spun) => setSpunTo(spun)}
        itemStyle={{ color: color }}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
      <ActionButton label="Done" onPress={choose} />
    </BottomSheet>
  );
}
