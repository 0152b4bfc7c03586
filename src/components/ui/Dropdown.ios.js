// On iOS the picker is a wheel, so it opens in a sheet. Only Done chooses: spinning past an option
// must not, since a change of currency clears a price.
import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { usePalette } from '../../theme/PaletteProvider';
import { ActionButton } from './ActionButton';
import { BottomSheet } from './BottomSheet';
import { DropdownFace } from './DropdownFace';
import { Touch } from './Touch';

export function Dropdown({ label, text, options, value, onChange, testID }) {
  const { ink } = usePalette();
  const [spunTo, setSpunTo] = useState(null);
  const close = () => setSpunTo(null);

  function choose() {
    close();
    onChange(spunTo);
  }

  return (
    <>
      <Touch
        testID={`${testID}-open`}
        aria-label={`${label}: ${text}`}
        onPress={() => setSpunTo(value)}
      >
        <DropdownFace text={text} />
      </Touch>
      {spunTo !== null && (
        <BottomSheet title={label} onDismiss={close}>
          <Picker
            testID={testID}
            selectedValue={spunTo}
            onValueChange={(spun) => setSpunTo(spun)}
            itemStyle={{ color: ink }}
          >
            {options.map((option) => (
              <Picker.Item key={option.value} {...option} />
            ))}
          </Picker>
          <ActionButton label="Done" onPress={choose} />
        </BottomSheet>
      )}
    </>
  );
}
