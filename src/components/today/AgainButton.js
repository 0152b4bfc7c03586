// Logs the last different drink once more, and says which. Its size never depends on its words.
import { joinWithDots } from '../../journal/format';
import { format } from '../../lib/locale';
import { MIN_TOUCH_SIZE, radii, space } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { PressableScale } from '../ui/buttons/PressableScale';
import { AppText } from '../ui/text/AppText';
import { FittedText } from '../ui/text/FittedText';

export function AgainButton({ drink, unit, onLog, style }) {
  const styles = useStyles();
  return (
    <PressableScale
      testID="log-again"
      repeatable
      aria-label={`Log again: ${format.drinkInFull(drink, unit)}`}
      onPress={() => onLog(drink)}
      style={[styles.button, style]}
    >
      <FittedText kind="small" color="brandLabel" centred>
        {joinWithDots('Again', format.cost(drink))}
      </FittedText>
      <AppText kind="note" color="secondaryLabel" centred numberOfLines={1}>
        {drink.name ?? format.sizeAndAbv(drink, unit)}
      </AppText>
    </PressableScale>
  );
}

const useStyles = paletteStyles((palette) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space[8],
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: palette.brand,
    backgroundColor: palette.brandTint,
  },
}));
