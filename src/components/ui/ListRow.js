// A row of a list: a label, a value that drops beneath it when both do not fit, and maybe a press.
import { Pressable, View } from 'react-native';
import { tick } from '../../lib/haptics';
import { corner, space } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

export function ListRow({ icon, label, detail, value, isFirst, onPress, children, ...props }) {
  const styles = useStyles();
  const frame = [styles.row, isFirst && styles.first];
  const line = (
    <View style={[styles.line, !children && styles.words]}>
      <AppText style={styles.shrinks}>
        {label}
        {detail && <AppText kind="note" ink="faintInk">{`  ${detail}`}</AppText>}
      </AppText>
      {value && (
        <AppText ink="softInk" figure style={styles.shrinks}>
          {value}
        </AppText>
      )}
    </View>
  );
  const content = (
    <>
      {icon && (
        <View style={styles.icon}>
          <Glyph name={icon} size={17} />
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
      <Glyph name="chevron-forward" size={17} ink="faintInk" />
    </Pressable>
  );
}

const useStyles = paletteStyles((palette) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    paddingHorizontal: space.snug,
    paddingVertical: space.tight,
    borderTopWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  first: { borderTopWidth: 0 },
  pressed: { backgroundColor: palette.well },
  icon: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.small,
    backgroundColor: palette.well,
  },
  words: { flex: 1, rowGap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.tight,
  },
  shrinks: { flexShrink: 1 },
}));
