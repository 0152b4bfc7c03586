// A text input for a number or a time, with its unit at the end, or with buttons `before` and `after`.
import { useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { paletteStyles, usePalette } from '../../../theme/PaletteProvider';
import { typography } from '../../../theme/typography';
import { AppText } from '../text/AppText';
import { useInputStyles } from './useInputStyles';

export function AppTextInput({ label, unit, before, after, isInvalid, onBlur, ...props }) {
  const [boxStyles, styles, palette] = [useInputStyles(), useStyles(), usePalette()];
  const [isFocused, setFocused] = useState(false);
  return (
    <View
      style={[
        boxStyles.box,
        before && styles.flushLeft,
        after && styles.flushRight,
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
        // A browser selects a moment late, over the first key typed.
        selectTextOnFocus={Platform.OS !== 'web'}
        selectionColor={palette.brand}
        onFocus={() => setFocused(true)}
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
  flushLeft: { paddingLeft: 0 },
  flushRight: { paddingRight: 0, gap: 0 },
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
