// iOS's wheel, in a sheet. Only Done chooses: spinning past an option must not, since a change of
// currency can replace a price.
import { useState } from 'react';
import { usePalette } from '../../../theme/PaletteProvider';
import { ActionButton } from '../buttons/ActionButton';
import { BottomSheet } from '../overlays/BottomSheet';
import { OptionPicker } from './OptionPicker';

export function PickerSheet({ label, options, value, onChange, onClose, testID }) {
  const palette = usePalette();
  const [spunTo, setSpunTo] = useState(value);

  function choose() {
    onClose();
    onChange(spunTo);
  }

  return (
    <BottomSheet
      title={label}
      footer={<ActionButton label="Done" onPress={choose} />}
      onDismiss={onClose}
    >
      <OptionPicker
        testID={testID}
        accessibilityLabel={label}
        options={options}
        value={spunTo}
        onChange={setSpunTo}
        itemStyle={{ color: palette.label }}
      />
    </BottomSheet>
  );
}
