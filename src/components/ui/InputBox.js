// A text input for a number or a time, with its unit at the end.
import { useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { lettering } from '../../theme/lettering';
import { TARGET } from '../../theme/metrics';
import { paletteStyles, usePalette } from '../../theme/PaletteProvider';
import { AppText } from './AppText';
import { useBoxStyles } from './useBoxStyles';

export function InputBox({ label, unit, isRefused, onBlur, ...props }) {
  const [boxStyles, styles, palette] = [useBoxStyles(), useStyles(), usePalette()];
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={[boxStyles.box, isFocused && boxStyles.focused, isRefused && boxStyles.refused]}>
      <TextInput
        keyboardType="decimal-pad"
        {...props}
        aria-label={unit ? `${label} in ${unit}` : label}
        aria-invalid={isRefused}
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
        <AppText aria-hidden kind="note" ink="faintInk">
          {unit}
        </AppText>
      )}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  input: {
    ...lettering.body,
    minHeight: TARGET,
    paddingHorizontal: 0,
    color: palette.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
