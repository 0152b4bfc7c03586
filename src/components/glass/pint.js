// The drawing of a pint glass, as paths on a canvas of 120 by 200.

export const PINT = { aspectRatio: 120 / 200, height: 200, foot: 196, viewBox: '0 0 120 200' };

export const CANVAS = 'M0 0 H120 V200 H0 Z';

// From the right of the rim, down and round to its left.
const SIDES =
  'L107.5 47 C107.2 51 110 54 110 60 C110 66 106.5 69 105.8 75 ' +
  'L95.5 187 Q94.7 196 85.5 196 H34.5 Q25.3 196 24.5 187 L14.2 75 ' +
  'C13.5 69 10 66 10 60 C10 54 12.8 51 12.5 47 Z';

export const EMPTY_OUTLINE = `M10 19 H110 ${SIDES}`;

/** A full glass has a soft head above its rim. */
export const FULL_OUTLINE =
  'M10 19 C9 10 19 6 27 10 C31 3 44 2 50 7 C57 1 70 2 75 8 ' +
  `C82 3 92 5 95 10 C103 7 111 11 110 19 ${SIDES}`;

export const FOAM = 'M8 1 H112 V196 H8 Z';

export const SURFACE = 'M8 49 C24 43 36 53 56 49 C78 44 92 53 112 47';
export const BEER = `${SURFACE} V196 H8 Z`;
export const BASE = 'M8 182 Q60 194 112 182 V196 H8 Z';

export const SHINE = 'M29 80 L37 168';

const circle = ([x, y, r]) =>
  `M${x - r} ${y} a${r} ${r} 0 0 0 ${2 * r} 0 a${r} ${r} 0 0 0 ${-2 * r} 0`;

export const BUBBLES = [
  [68, 74, 1.6],
  [84, 94, 1.8],
  [54, 106, 1.4],
  [72, 118, 2.4],
  [60, 138, 2.2],
  [77, 160, 1.6],
]
  .map(circle)
  .join(' ');
