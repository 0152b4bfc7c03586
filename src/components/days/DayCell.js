// One day of the calendar, with a dot that grows with its drinks.
import { View } from 'react-native';
import { pluralise } from '../../journal/format';
import { dayLabel } from '../../journal/time/dateLabels';
import { DISABLED, MIN_TOUCH_SIZE, radii, space } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { PressableHighlight } from '../ui/buttons/PressableHighlight';
import { FittedText } from '../ui/text/FittedText';

export const SEVENTH = `${100 / 7}%`;
// By count. The first steps are the widest, since most days have only a few drinks.
const DOT_SIZES = [5, 8, 11, 13, 15, 16, 17, 18];
const LARGEST_DOT = DOT_SIZES.at(-1);

function dotOf(count) {
  const size = DOT_SIZES[count - 1] ?? LARGEST_DOT;
  return { width: size, height: size, bottom: 2 + (LARGEST_DOT - size) / 2 };
}

export function DayCell({ dayKey, today, count, onOpen }) {
  const styles = useStyles();
  const isToday = dayKey === today;
  // A flight west can leave drinks on tomorrow, and those must stay within reach.
  const isClosed = dayKey > today && count === 0;

  return (
    <PressableHighlight
      testID={`day-${dayKey}`}

      aria-label={`${isToday ? 'Today, ' : ''}${dayLabel(dayKey, today)}, ${pluralise(count, 'drink')}`}
      disabled={isClosed}
      onPress={() => onOpen(dayKey)}
      style={[styles.cell, isToday && styles.today, isClosed && DISABLED]}
    >
      <FittedText kind={isToday ? 'strong' : 'body'} tabular maxFontSizeMultiplier={1.6}>
        {Number(dayKey.slice(8))}
      </FittedText>
      {count > 0 && <View testID={`dot-${dayKey}`} style={[styles.dot, dotOf(count)]} />}
    </PressableHighlight>
  );
}

const useStyles = paletteStyles((palette) => ({
  cell: {
    width: SEVENTH,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space[4],
    paddingBottom: LARGEST_DOT + 2,
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: palette.brandOutline, backgroundColor: palette.brandTint },

  dot: { position: 'absolute', borderRadius: radii.round, backgroundColor: palette.brand },
}));
