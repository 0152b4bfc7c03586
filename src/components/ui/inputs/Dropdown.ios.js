// On iOS the picker is a wheel, so a press on the box opens it.
import { useState } from 'react';
import { PressableScale } from '../buttons/PressableScale';
import { DropdownBox } from './DropdownBox';
import { PickerSheet } from './PickerSheet';

export function Dropdown({ text, isInline, ...props }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <PressableScale
        testID={`${props.testID}-open`}
        aria-label={`${props.label}: ${text}`}
        onPress={() => setOpen(true)}
      >
        <DropdownBox text={text} isInline={isInline} />
      </PressableScale>
      {isOpen && <PickerSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
