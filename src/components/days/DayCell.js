// One day of the calendar, with a dot that grows with its drinks.
import { View } from 'react-native';
import { pluralise } from '../../journal/format';
import { dayLabel } from '../../journal/time/dateLabels';
import { MIN_TOUCH_SIZE, radii, space } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { PressableHighlight } from '../ui/buttons/PressableHighlight';
import { AppText } from '../ui/text/AppText';

export const SEVENTH = `${100 / 7}%`;
const LARGEST_DOT = 16;

function dotOf(count) {
  const size = Math.min(LARGEST_DOT, 1 + 5 * Math.sqrt(count));
  return { width: size, height: size, bottom: space[4] + (LARGEST_DOT - size) / 2 };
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
      style={[styles.cell, isToday && styles.today, isClosed && styles.closed]}
    >
      <AppText kind={isToday ? 'strong' : 'body'} tabular maxFontSizeMultiplier={1.6}>
        {Number(dayKey.slice(8))}
      </AppText>
      {count > 0 && <View testID={`dot-${dayKey}`} style={[styles.dot, dotOf(count)]} />}
    </PressableHighlight>
  );
}

const useStyles = paletteStyles((palette) => ({
  cell: {
    width: SEVENTH,
    minHeight: MIN_TOUCH_SIZE + space[8],
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: LARGEST_DOT + 2,
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: palette.brandOutline, backgroundColor: palette.brandTint },

  closed: { opacity: 0.35 },
  dot: { position: 'absolute', borderRadius: radii.round, backgroundColor: palette.brand },
}));
