// The drawing in the trend chart: grid lines, the line of spend, and a glass on each point.
import Svg, { G, Path } from 'react-native-svg';
import { usePalette } from '../../theme/PaletteProvider';
import { SMALL_GLASS, SmallGlasses } from '../glass/SmallGlasses';

export const PLOT_HEIGHT = 156;
/** Room above the highest amount and below zero, for half a glass. */
export const PLOT_INSET = SMALL_GLASS.height / 2 + 6;

export function TrendPlot({ points, axis, step, width }) {
  const { outline, brand } = usePalette();
  const top = axis.at(-1) || 1;
  const yOf = (minor) => PLOT_HEIGHT - PLOT_INSET - (minor / top) * (PLOT_HEIGHT - 2 * PLOT_INSET);

  const glasses = points.map(({ spend, fill }, index) => ({
    x: (index + 0.5) * step,
    y: yOf(spend.minor ?? 0),
    fill,
  }));

  // A spend that could not be converted is not zero: the line breaks there, and the glass fades.
  const isKnown = (index) => index >= 0 && points[index].spend.minor !== null;
  const trend = glasses.map(({ x, y }, index) =>
    isKnown(index) && isKnown(index - 1) ? `L${x} ${y}` : `M${x} ${y}`,
  );

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Path d={axis.map((minor) => `M0 ${yOf(minor)}h${width}`).join('')} stroke={outline} />
      <Path d={trend.join('')} fill="none" stroke={brand} strokeWidth={2} strokeLinejoin="round" />
      <SmallGlasses glasses={glasses.filter((_, index) => isKnown(index))} />
      <G opacity={0.35}>
        <SmallGlasses glasses={glasses.filter((_, index) => !isKnown(index))} />
      </G>
    </Svg>
  );
}
