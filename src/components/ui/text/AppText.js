// All text in the app: a style from the typography, in one of the palette's colors.
import { StyleSheet, Text } from 'react-native';
import { paletteStyles } from '../../../theme/PaletteProvider';
import { typography } from '../../../theme/typography';

/** Within other text, a `kind` of `null` takes that text's own. */
export function AppText({ kind = 'body', color = 'label', tabular, centred, style, ...props }) {
  const colors = useColors();
  return (
    <Text
      {...props}
      style={[
        styles[kind],
        colors[color],
        tabular && styles.tabular,
        centred && styles.centred,
        style,
      ]}
    />
  );
}

const COLORS = ['label', 'secondaryLabel', 'tertiaryLabel', 'brandLabel', 'onBrand', 'background'];

const useColors = paletteStyles((palette) =>
  Object.fromEntries(COLORS.map((role) => [role, { color: palette[role] }])),
);

const styles = StyleSheet.create({
  ...typography,
  tabular: { fontVariant: ['tabular-nums'] },
  centred: { textAlign: 'center' },
});
