// Marker-sized glasses for an Svg, each `{ x, y, fill }` centred on its point. However many there
// are, they are three paths.
import { Path } from 'react-native-svg';
import { usePalette } from '../../theme/PaletteProvider';

export const SMALL_GLASS = { width: 14, height: 20 };
const FOOT = 10;

function shape({ x, y }, fill) {
  const foot = y + SMALL_GLASS.height / 2;
  const top = foot - SMALL_GLASS.height * fill;
  const mouth = FOOT + (SMALL_GLASS.width - FOOT) * fill;
  return `M${x - mouth / 2} ${top}h${mouth}L${x + FOOT / 2} ${foot}h${-FOOT}Z`;
}

export function SmallGlasses({ glasses }) {
  const { card, beer, secondaryLabel } = usePalette();
  const outlines = glasses.map((glass) => shape(glass, 1)).join('');
  return (
    <>
      <Path d={outlines} fill={card} />
      <Path d={glasses.map((glass) => shape(glass, glass.fill)).join('')} fill={beer} />
      <Path
        d={outlines}
        fill="none"
        stroke={secondaryLabel}
        strokeWidth={1.25}
        strokeLinejoin="round"
      />
    </>
  );
}
