// Marker-sized glasses for an Svg, each `{ x, y, fill }` centred on its point. However many there
// are, they are three paths.
import { Path } from 'react-native-svg';
import { usePalette } from '../../theme/PaletteProvider';

export const SMALL_GLASS = { width: 14, height: 20, foot: 10 };

function shape({ x, y }, fill, scale) {
  const [width, height, foot] = Object.values(SMALL_GLASS).map((size) => size * scale);
  const bottom = y + height / 2;
  const mouth = foot + (width - foot) * fill;
  return `M${x - mouth / 2} ${bottom - height * fill}h${mouth}L${x + foot / 2} ${bottom}h${-foot}Z`;
}

export function SmallGlasses({ glasses, scale = 1 }) {
  const { card, beer, glassRim } = usePalette();
  const outlines = glasses.map((glass) => shape(glass, 1, scale)).join('');
  return (
    <>
      <Path d={outlines} fill={card} />
      <Path d={glasses.map((glass) => shape(glass, glass.fill, scale)).join('')} fill={beer} />
      <Path
        d={outlines}
        fill="none"
        stroke={glassRim}
        strokeWidth={0.4 + 0.85 * scale}
        strokeLinejoin="round"
      />
    </>
  );
}
