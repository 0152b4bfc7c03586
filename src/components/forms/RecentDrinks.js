// Drinks that were had lately, each logged again by one press.
import { View } from 'react-native';
import { format } from '../../lib/locale';
import { radii, space } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { PressableScale } from '../ui/buttons/PressableScale';
import { FieldFrame } from '../ui/inputs/FieldFrame';
import { FittedText } from '../ui/text/FittedText';
import { useLargeText } from '../ui/text/useLargeText';

export function RecentDrinks({ drinks, unit, onLog }) {
  const styles = useStyles();
  const isStacked = useLargeText();
  if (drinks.length === 0) return null;

  function renderDrink(drink) {
    const measure = format.sizeAndAbv(drink, unit);
    return (
      <PressableScale
        key={drink.id}
        testID="recent-drink"
        aria-label={`Log ${format.price(drink)}, ${measure}`}
        onPress={() => onLog(drink)}
        style={[styles.drink, !isStacked && styles.share]}
      >
        <FittedText kind="strong" tabular centred>
          {format.price(drink)}
        </FittedText>
        <FittedText kind="note" color="secondaryLabel" centred>
          {measure}
        </FittedText>
      </PressableScale>
    );
  }

  return (
    <FieldFrame label="Recent">
      <View style={[styles.drinks, !isStacked && styles.row]}>{drinks.map(renderDrink)}</View>
    </FieldFrame>
  );
}

const useStyles = paletteStyles((palette) => ({
  drinks: { gap: space[8] },
  row: { flexDirection: 'row' },
  share: { flex: 1 },
  drink: {
    minHeight: 56,
    justifyContent: 'center',
    gap: 2,
    padding: space[4],
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: palette.brandOutline,
    backgroundColor: palette.brandTint,
  },
}));
