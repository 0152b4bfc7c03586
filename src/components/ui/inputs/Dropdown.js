// A choice among the `{ value, label }` options that `listOptions` returns. The platform's own picker
// lies unseen over our box, which can then show a shorter `text` than the list does.
import { useState } from 'react';
import { View } from 'react-native';
import { AfterPaint } from '../motion/AfterPaint';
import { DropdownBox } from './DropdownBox';
import { TransparentPicker } from './TransparentPicker';

export function Dropdown({ text, ...props }) {
  const [isFocused, setFocused] = useState(false);
  return (
    <View>
      <DropdownBox text={text} isFocused={isFocused} />
      <AfterPaint>
        <TransparentPicker
          {...props}
          text={text}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
      </AfterPaint>
    </View>
  );
}
