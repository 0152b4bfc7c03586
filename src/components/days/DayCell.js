// One day of the calendar, with a dot that grows with its drinks.
import { Pressable, View } from 'react-native';
import { dayLabel } from '../../journal/dateLabels';
import { counted } from '../../journal/format';
import { corner, space, TARGET } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { AppText } from '../ui/AppText';

export const SEVENTH = `${100 / 7}%`;
const LARGEST_DOT = 16;

function dotOf(count) {
  const size = Math.min(LARGEST_DOT, 1 + 5 * Math.sqrt(count));
  return { width: size, height: size, bottom: space.hair + (LARGEST_DOT - size) / 2 };
}

export function DayCell({ dayKey, today, count, onOpen }) {
  const styles = useStyles();
  const isToday = dayKey === today;
  // A flight west can leave drinks on tomorrow, and those must stay within reach.
  const isClosed = dayKey > today && count === 0;

  return (
    <Pressable
      testID={`day-${dayKey}`}
      role="button"
      aria-label={`${isToday ? 'Today, ' : ''}${dayLabel(dayKey, today)}, ${counted(count, 'drink')}`}
      disabled={isClosed}
      onPress={() => onOpen(dayKey)}
      style={({ pressed }) => [
        styles.cell,
        isToday && styles.today,
        pressed && styles.pressed,
        isClosed && styles.closed,
      ]}
    >
      <AppText kind={isToday ? 'strong' : 'body'} figure maxFontSizeMultiplier={1.6}>
        {Number(dayKey.slice(8))}
      </AppText>
      {count > 0 && <View testID={`dot-${dayKey}`} style={[styles.dot, dotOf(count)]} />}
    </Pressable>
  );
}

const useStyles = paletteStyles((palette) => ({
  cell: {
    width: SEVENTH,
    minHeight: TARGET + space.tight,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: LARGEST_DOT + 2,
    borderRadius: corner.small,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: palette.brandLine, backgroundColor: palette.brandWash },
  pressed: { backgroundColor: palette.well },
  closed: { opacity: 0.35 },
  dot: { position: 'absolute', borderRadius: corner.round, backgroundColor: palette.brand },
}));
