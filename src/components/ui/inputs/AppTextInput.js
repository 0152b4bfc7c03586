// A text input for a number or a time, with its unit at the end.
import { useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { paletteStyles, usePalette } from '../../../theme/PaletteProvider';
import { typography } from '../../../theme/typography';
import { AppText } from '../text/AppText';
import { useInputStyles } from './useInputStyles';

export function AppTextInput({ label, unit, isInvalid, onBlur, ...props }) {
  const [boxStyles, styles, palette] = [useInputStyles(), useStyles(), usePalette()];
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={[boxStyles.box, isFocused && boxStyles.focused, isInvalid && boxStyles.invalid]}>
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
        style={[boxStyles.content, styles.input]}
      />
      {unit && (
        <AppText aria-hidden kind="note" color="tertiaryLabel">
          {unit}
        </AppText>
      )}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  input: {
    ...typography.body,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    color: palette.label,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
