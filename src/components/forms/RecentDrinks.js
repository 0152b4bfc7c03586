// Drinks that were had lately. `verb` tells a screen reader what a press does with one.
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { recentDrinks } from '../../journal/drinks/repeats';
import { format } from '../../lib/locale';
import { radii, space } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { PressableScale } from '../ui/buttons/PressableScale';
import { FieldFrame } from '../ui/inputs/FieldFrame';
import { AppText } from '../ui/text/AppText';
import { FittedText } from '../ui/text/FittedText';
import { useLargeText } from '../ui/text/useLargeText';

export function RecentDrinks({ form, journal, today, verb, repeatable, onPress }) {
  const styles = useStyles();
  const isStacked = useLargeText();
  const shared = useWatch({ control: form.control, name: 'shared' });
  const { isSubmitting } = useFormState({ control: form.control });
  const unit = journal.settings.volumeUnit;
  const drinks = recentDrinks(journal, today);
  if (drinks.length === 0) return null;

  const renderDrink = (drink) => (
    <PressableScale
      key={drink.id}
      testID="recent-drink"
      aria-label={`${verb} ${format.drinkInFull(drink, unit)}`}
      repeatable={repeatable}
      disabled={isSubmitting}
      onPress={() => onPress(drink)}
      style={[styles.drink, !isStacked && styles.share]}
    >
      <FittedText kind="strong" tabular centred>
        {shared ? 'Free' : format.price(drink)}
      </FittedText>
      {drink.name && (
        <AppText kind="note" centred numberOfLines={1}>
          {drink.name}
        </AppText>
      )}
      <AppText kind="note" color="secondaryLabel" centred>
        {format.sizeAndAbv(drink, unit)}
      </AppText>
    </PressableScale>
  );

  return (
    <FieldFrame label="Recent">
      <View style={[styles.drinks, !isStacked && styles.row]}>
        {drinks.map((drink) => renderDrink({ ...drink, shared }))}
      </View>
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
    paddingVertical: space[8],
    paddingHorizontal: 2,
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: palette.brandOutline,
    backgroundColor: palette.brandTint,
  },
}));
