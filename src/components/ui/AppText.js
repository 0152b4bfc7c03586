// All text in the app: a style from the lettering, in one of the palette's inks.
import { StyleSheet, Text } from 'react-native';
import { lettering } from '../../theme/lettering';
import { paletteStyles } from '../../theme/PaletteProvider';

export function AppText({ kind = 'body', ink = 'ink', figure, centred, style, ...props }) {
  const inks = useInks();
  return (
    <Text
      {...props}
      style={[styles[kind], inks[ink], figure && styles.figure, centred && styles.centred, style]}
    />
  );
}

const INKS = ['ink', 'softInk', 'faintInk', 'brandInk', 'onBrand', 'page'];

const useInks = paletteStyles((palette) =>
  Object.fromEntries(INKS.map((role) => [role, { color: palette[role] }])),
);

const styles = StyleSheet.create({
  ...lettering,
  figure: { fontVariant: ['tabular-nums'] },
  centred: { textAlign: 'center' },
});
