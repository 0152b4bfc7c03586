// On iOS the picker is a wheel, so a press on the box opens it.
import { useState } from 'react';
import { DropdownFace } from './DropdownFace';
import { Touch } from './Touch';
import { WheelSheet } from './WheelSheet';

export function Dropdown({ text, ...props }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touch
        testID={`${props.testID}-open`}
        aria-label={`${props.label}: ${text}`}
        onPress={() => setOpen(true)}
      >
        <DropdownFace text={text} />
      </Touch>
      {isOpen && <WheelSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
