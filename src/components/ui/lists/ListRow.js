// A row of a list: a label, a value that drops beneath it when both do not fit, and maybe a press.
import { Pressable, View } from 'react-native';
import { tick } from '../../../lib/haptics';
import { radii, space } from '../../../theme/metrics';
import { paletteStyles } from '../../../theme/PaletteProvider';
import { AppIcon } from '../text/AppIcon';
import { AppText } from '../text/AppText';

export function ListRow({ icon, label, detail, value, isFirst, onPress, children, ...props }) {
  const styles = useStyles();
  const frame = [styles.row, isFirst && styles.first];
  const line = (
    <View style={[styles.line, !children && styles.words]}>
      <AppText style={styles.shrinks}>
        {label}
        {detail && <AppText kind="note" color="tertiaryLabel">{`  ${detail}`}</AppText>}
      </AppText>
      {value && (
        <AppText color="secondaryLabel" tabular style={styles.shrinks}>
          {value}
        </AppText>
      )}
    </View>
  );
  const content = (
    <>
      {icon && (
        <View style={styles.icon}>
          <AppIcon name={icon} size={17} />
        </View>
      )}
      {children ? (
        <View style={styles.words}>
          {line}
          {children}
        </View>
      ) : (
        line
      )}
    </>
  );

  if (!onPress) {
    return (
      <View {...props} accessible style={frame}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      {...props}
      role="button"
      onPress={() => {
        tick();
        onPress();
      }}
      style={({ pressed }) => [frame, pressed && styles.pressed]}
    >
      {content}
      <AppIcon name="chevron-forward" size={17} color="tertiaryLabel" />
    </Pressable>
  );
}

const useStyles = paletteStyles((palette) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[12],
    paddingHorizontal: space[12],
    paddingVertical: space[8],
    borderTopWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  first: { borderTopWidth: 0 },
  pressed: { backgroundColor: palette.muted },
  icon: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: palette.muted,
  },
  words: { flex: 1, rowGap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space[8],
  },
  shrinks: { flexShrink: 1 },
}));
