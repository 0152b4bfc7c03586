// On or off. The whole row takes the press, since the platform's switch is too small for a thumb.
import { StyleSheet, Switch, View } from 'react-native';
import { MIN_TOUCH_SIZE, radii, space } from '../../../theme/metrics';
import { usePalette } from '../../../theme/PaletteProvider';
import { PressableHighlight } from '../buttons/PressableHighlight';
import { AppText } from '../text/AppText';

export function SwitchRow({ label, note, value, onChange, ...props }) {
  const { brand, tertiaryLabel, foam } = usePalette();
  return (
    <PressableHighlight
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.label}>
        <AppText>{label}</AppText>
        {note && (
          <AppText kind="note" color="tertiaryLabel">
            {note}
          </AppText>
        )}
      </View>
      <View aria-hidden inert style={styles.picture}>
        <Switch
          value={value}
          trackColor={{ true: brand, false: tertiaryLabel }}
          ios_backgroundColor={tertiaryLabel}
          thumbColor={foam}
          activeThumbColor={foam}
        />
      </View>
    </PressableHighlight>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[12],
    borderRadius: radii.small,
  },
  label: { flex: 1 },
  picture: { pointerEvents: 'none' },
});
