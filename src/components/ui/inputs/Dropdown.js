// A choice among `{ value, label }` options. The platform's own picker lies transparent over our box,
// which can then show a shorter `text` than the list does.
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useDoubleTapGuard } from '../buttons/DoubleTapGuard';
import { useIsFirstFrame } from '../layout/useIsFirstFrame';
import { DropdownBox } from './DropdownBox';
import { OptionPicker } from './OptionPicker';

export function Dropdown({ text, isInline, label, options, onChange, ...props }) {
  const [isFocused, setFocused] = useState(false);
  // A list can be long, and nobody can open it in its first frame.
  const isFirstFrame = useIsFirstFrame();
  const { coverScreen } = useDoubleTapGuard();

  function blur() {
    setFocused(false);
    // On Android that is its dialog closing.
    if (Platform.OS === 'android') coverScreen();
  }

  function choose(value) {
    // Android reports the blur after the choice, by when the picker may be a new one.
    if (Platform.OS === 'android') blur();
    onChange(value);
  }

  return (
    <View>
      <DropdownBox text={text} isInline={isInline} isFocused={isFocused} />
      {!isFirstFrame && (
        <OptionPicker
          // Android holds its selection by place, so a list in a new order needs a new picker.
          key={Platform.select({ android: options.map(({ value }) => value).join() })}
          {...props}
          options={options}
          aria-label={label}
          // Android's picker drops `aria-label`.
          accessibilityLabel={`${label}: ${text}`}
          prompt={label}
          onChange={choose}
          onFocus={() => setFocused(true)}
          onBlur={blur}
          style={[StyleSheet.absoluteFill, styles.picker]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: Platform.select({
    // TalkBack passes over a view that is wholly transparent.
    android: { opacity: 0.01 },
    web: { width: '100%', height: '100%', opacity: 0 },
  }),
});
