// One month of a year: its drinks, a small picture of its calendar, its spend and its alcohol.
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { joinWithDots, pluralise, rateWarningText } from '../../journal/format';
import { monthLabel, shortMonthLabel } from '../../journal/time/dateLabels';
import { format } from '../../lib/locale';
import { DISABLED, radii, space } from '../../theme/metrics';
import { paletteStyles, usePalette } from '../../theme/PaletteProvider';
import { PressableHighlight } from '../ui/buttons/PressableHighlight';
import { AppIcon } from '../ui/text/AppIcon';
import { AppText } from '../ui/text/AppText';
import { FittedText } from '../ui/text/FittedText';
import { dotSize } from './DayCell';

// Three to a row on most phones, and fewer on the narrowest or with large text.
const LEAST_WIDTH = 104;
const CELL = { width: 14, height: 9 };

function circle({ count, x, y }) {
  const radius = count === 0 ? 1 : 1 + dotSize(count) / 5;
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

/** However many days have drinks, it is two paths. */
function MonthDots({ counts }) {
  const { brand, tertiaryLabel } = usePalette();
  const cells = counts.flatMap((week, row) =>
    week.map((count, column) => ({
      count,
      x: (column + 0.5) * CELL.width,
      y: (row + 0.5) * CELL.height,
    })),
  );
  const pathOf = (isDrawn) => cells.filter(isDrawn).map(circle).join('');
  const [width, height] = [7 * CELL.width, 6 * CELL.height];
  return (
    <Svg width="100%" height={height} viewBox={`0 0 ${width} ${height}`}>
      <Path d={pathOf(({ count }) => count === 0)} fill={tertiaryLabel} opacity={0.3} />
      <Path d={pathOf(({ count }) => count > 0)} fill={brand} />
    </Svg>
  );
}

export function MonthTile({ figures, settings, isAhead, onPress }) {
  const styles = useStyles();
  const width = LEAST_WIDTH * useWindowDimensions().fontScale;
  const { month, count, counts, spend } = figures;
  const isClosed = isAhead && count === 0;
  const lacksRate = spend.missing.length > 0;

  return (
    <PressableHighlight
      testID={`month-${month}`}
      aria-label={joinWithDots(
        monthLabel(month),
        !isClosed && format.totals(figures, settings),
        lacksRate && rateWarningText(spend.missing),
      )}
      dims
      disabled={isClosed}
      onPress={onPress}
      style={[styles.tile, { width }, isClosed && DISABLED]}
    >
      <View style={[styles.line, styles.head]}>
        <AppText kind="strong">{shortMonthLabel(month)}</AppText>
        <FittedText kind="note" color="secondaryLabel">
          {!isClosed && pluralise(count, 'drink')}
        </FittedText>
      </View>
      <MonthDots counts={counts} />
      <View style={styles.line}>
        {lacksRate && <AppIcon name="swap-horizontal" size={12} color="brandLabel" />}
        <FittedText kind="note" color={lacksRate ? 'brandLabel' : 'label'}>
          {!isClosed && format.spend(spend)}
        </FittedText>
      </View>
      <FittedText kind="note" color="secondaryLabel">
        {!isClosed && format.alcohol(figures, settings, 'std drinks')}
      </FittedText>
    </PressableHighlight>
  );
}

const useStyles = paletteStyles((palette) => ({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    padding: space[8],
    borderRadius: radii.medium,
    backgroundColor: palette.muted,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space[4] },
  head: { justifyContent: 'space-between', marginBottom: space[4] },
}));
