// The drawing in the trend chart: grid lines, the line of spend, and a glass wherever there were drinks.
import Svg, { G, Path, Rect } from 'react-native-svg';
import { usePalette } from '../../theme/PaletteProvider';
import { SMALL_GLASS, SmallGlasses } from '../glass/SmallGlasses';

export const PLOT_HEIGHT = 156;
/** Room above the highest amount and below zero, for half a glass. */
export const PLOT_INSET = SMALL_GLASS.height / 2 + 4;

const SMALLEST_SCALE = 0.45;

export function TrendPlot({ points, selected, axis, step, width }) {
  const { outline, brand } = usePalette();
  const top = axis.at(-1) || 1;
  const xOf = (index) => (index + 0.5) * step;
  const yOf = (minor) => PLOT_HEIGHT - PLOT_INSET - (minor / top) * (PLOT_HEIGHT - 2 * PLOT_INSET);
  const scale = Math.min(1, Math.max(SMALLEST_SCALE, step / SMALL_GLASS.width));
  const band = SMALL_GLASS.width * scale + 8;

  const placed = points.map((point, index) => ({
    ...point,
    x: xOf(index),
    y: yOf(point.spend.minor ?? 0),
  }));
  const glasses = placed.filter((point) => point.count > 0);
  const lacksRate = (point) => point.spend.missing.length > 0;

  // A spend that could not be converted at all is not zero, so the line breaks there.
  const isKnown = (point) => Boolean(point) && point.spend.minor !== null;
  const line = placed.map(({ x, y }, index) =>
    isKnown(placed[index]) && isKnown(placed[index - 1]) ? `L${x} ${y}` : `M${x} ${y}`,
  );

  return (
    // It reaches past both ends, where a glass or the band can be wider than its slot.
    <Svg
      width={width + band}
      height={PLOT_HEIGHT}
      viewBox={`${-band / 2} 0 ${width + band} ${PLOT_HEIGHT}`}
      style={{ marginLeft: -band / 2, pointerEvents: 'none' }}
    >
      <Rect
        x={xOf(points.indexOf(selected)) - band / 2}
        width={band}
        height={PLOT_HEIGHT}
        rx={6}
        fill={brand}
        opacity={0.16}
      />
      <Path d={axis.map((minor) => `M0 ${yOf(minor)}h${width}`).join('')} stroke={outline} />
      <Path
        d={line.join('')}
        fill="none"
        stroke={brand}
        strokeWidth={1 + scale}
        strokeLinejoin="round"
      />
      <SmallGlasses glasses={glasses.filter((glass) => !lacksRate(glass))} scale={scale} />
      <G opacity={0.45}>
        <SmallGlasses glasses={glasses.filter(lacksRate)} scale={scale} />
      </G>
    </Svg>
  );
}
