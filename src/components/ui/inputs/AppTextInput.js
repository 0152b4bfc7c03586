// A text input, with its unit at the end, or with buttons `before` and `after`.
import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { paletteStyles, usePalette } from '../../../theme/PaletteProvider';
import { typography } from '../../../theme/typography';
import { AppText } from '../text/AppText';
import { useInputStyles } from './useInputStyles';

export function AppTextInput({ ref, label, unit, before, after, isInvalid, onBlur, ...props }) {
  const [boxStyles, styles, palette] = [useInputStyles(), useStyles(), usePalette()];
  const [isFocused, setFocused] = useState(false);
  const input = useRef(null);
  useImperativeHandle(ref, () => input.current, []);

  // With `selectTextOnFocus`, Android waits for the next layout and a browser a moment: both can
  // catch keys that are already typed.
  function focus() {
    setFocused(true);
    if (Platform.OS === 'android') input.current.setSelection(0, props.value.length);
    if (Platform.OS === 'web') input.current.select();
  }

  return (
    <View
      style={[
        boxStyles.box,
        before && boxStyles.flushLeft,
        after && boxStyles.flushRight,
        isFocused && boxStyles.focused,
        isInvalid && boxStyles.invalid,
      ]}
    >
      {before}
      <TextInput
        keyboardType="decimal-pad"
        {...props}
        aria-label={unit ? `${label} in ${unit}` : label}
        aria-invalid={isInvalid}
        autoComplete="off"
        autoCorrect={false}
        selectTextOnFocus={Platform.OS === 'ios'}
        ref={input}
        placeholderTextColor={palette.tertiaryLabel}
        selectionColor={palette.brand}
        onFocus={focus}
        onBlur={() => {
          setFocused(false);
          onBlur();
        }}
        style={[boxStyles.content, styles.input, before && styles.centred]}
      />
      {unit && (
        <AppText aria-hidden kind="note" color="tertiaryLabel">
          {unit}
        </AppText>
      )}
      {after}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  centred: { textAlign: 'center' },
  input: {
    ...typography.body,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    color: palette.label,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
