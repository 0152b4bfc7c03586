// One day of the calendar. With drinks, it is a tile that holds its date and a dot that grows with them.
import { View } from 'react-native';
import { pluralise } from '../../journal/format';
import { dayLabel } from '../../journal/time/dateLabels';
import { DISABLED, MIN_TOUCH_SIZE, radii, space } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { PressableHighlight } from '../ui/buttons/PressableHighlight';
import { FittedText } from '../ui/text/FittedText';

export const SEVENTH = `${100 / 7}%`;
// By count. The first steps are the widest, since most days have only a few drinks.
const DOT_SIZES = [5, 8, 10, 12, 13, 14, 15, 16];
const LARGEST_DOT = DOT_SIZES.at(-1);

export const dotSize = (count) => DOT_SIZES[count - 1] ?? LARGEST_DOT;

export function DayCell({ dayKey, today, count, onOpen }) {
  const styles = useStyles();
  const isToday = dayKey === today;
  // A flight west can leave drinks on tomorrow, and those must stay within reach.
  const isClosed = dayKey > today && count === 0;
  const hasTile = count > 0 || isToday;
  const size = dotSize(count);

  return (
    <PressableHighlight
      testID={`day-${dayKey}`}
      aria-label={`${isToday ? 'Today, ' : ''}${dayLabel(dayKey, today)}, ${pluralise(count, 'drink')}`}
      dims={hasTile}
      disabled={isClosed}
      onPress={() => onOpen(dayKey)}
      style={[styles.cell, isClosed && DISABLED]}
    >
      {hasTile && <View style={[styles.tile, isToday && styles.today]} />}
      <FittedText kind={isToday ? 'strong' : 'body'} tabular maxFontSizeMultiplier={1.6}>
        {Number(dayKey.slice(8))}
      </FittedText>
      <View style={styles.dotRoom}>
        {count > 0 && (
          <View testID={`dot-${dayKey}`} style={[styles.dot, { width: size, height: size }]} />
        )}
      </View>
    </PressableHighlight>
  );
}

const useStyles = paletteStyles((palette) => ({
  cell: {
    width: SEVENTH,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space[4],
    borderRadius: radii.small,
  },
  tile: {
    position: 'absolute',
    inset: 1.5,
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.muted,
  },
  today: { borderColor: palette.brand, backgroundColor: palette.brandTint },
  dotRoom: { height: LARGEST_DOT },
  dot: { borderRadius: radii.round, backgroundColor: palette.brand },
}));
