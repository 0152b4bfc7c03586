// The look of a small control at the end of a text input. Its margin makes up a thumb's size.
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, radii, space } from '../../../theme/metrics';
import { paletteStyles } from '../../../theme/PaletteProvider';
import { AppIcon } from '../text/AppIcon';
import { AppText } from '../text/AppText';

export function InputChip({ text, icon, style, ...props }) {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.chip, style]}>
      <AppText kind="small" color="secondaryLabel">
        {text}
      </AppText>
      {icon && <AppIcon name={icon} size={14} />}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE - 2 * space[4],
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    margin: space[4],
    paddingHorizontal: 6,
    borderRadius: radii.small,
    borderWidth: 1.5,
    borderColor: palette.muted,
    backgroundColor: palette.muted,
  },
}));
