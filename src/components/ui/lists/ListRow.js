// A row of a list: a label, a value that drops beneath it when both do not fit, and maybe a press.
import { ActivityIndicator, View } from 'react-native';
import { DISABLED, radii, space } from '../../../theme/metrics';
import { paletteStyles, usePalette } from '../../../theme/PaletteProvider';
import { PressableHighlight } from '../buttons/PressableHighlight';
import { AppIcon } from '../text/AppIcon';
import { AppText } from '../text/AppText';
import { FittedText } from '../text/FittedText';

/** In small type, `note` stands beneath the label, above any `children`. */
export function ListRow({
  icon,
  label,
  labelKind,
  note,
  value,
  isBusy,
  disabled,
  onPress,
  children,
  ...props
}) {
  const [styles, palette] = [useStyles(), usePalette()];

  const content = (
    <>
      {icon && (
        <View style={styles.icon}>
          <AppIcon name={icon} size={17} />
        </View>
      )}
      <View style={[styles.words, disabled && DISABLED]}>
        {label && (
          <View style={styles.line}>
            <AppText kind={labelKind} style={styles.shrinks}>
              {label}
            </AppText>
            {value && (
              <FittedText color="secondaryLabel" tabular>
                {value}
              </FittedText>
            )}
          </View>
        )}
        {note && (
          <AppText kind="note" color="tertiaryLabel">
            {note}
          </AppText>
        )}
        {children}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View {...props} accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <PressableHighlight
      {...props}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette.tertiaryLabel} />
      ) : (
        <AppIcon name="chevron-forward" size={17} color="tertiaryLabel" />
      )}
    </PressableHighlight>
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
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space[8],
  },
  shrinks: { flexShrink: 1 },
}));
