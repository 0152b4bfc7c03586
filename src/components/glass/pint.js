// The drawing of a pint glass, as paths on a canvas of 120 by 190.

export const PINT = { aspectRatio: 120 / 190, height: 190, foot: 185, viewBox: '0 0 120 190' };

export const CANVAS = 'M0 0 H120 V190 H0 Z';

export const OUTLINE =
  'M9 5 H111 L108.5 36 C108.2 40 111.5 43 111.5 49 C111.5 55 107.5 58 106.8 64 ' +
  'L96.5 176 Q95.7 185 86.5 185 H33.5 Q24.3 185 23.5 176 L13.2 64 ' +
  'C12.5 58 8.5 55 8.5 49 C8.5 43 11.8 40 11.5 36 Z';

const blockBelow = (top) => `M8 ${top} H112 V185 H8 Z`;

export const FOAM = blockBelow(12);
export const BEER = blockBelow(36);

export const SHINE = 'M28 66 L36 160';

const circle = ([x, y, r]) =>
  `M${x - r} ${y} a${r} ${r} 0 0 0 ${2 * r} 0 a${r} ${r} 0 0 0 ${-2 * r} 0`;

export const BUBBLES = [
  [72, 78, 2.6],
  [84, 108, 1.8],
  [60, 126, 2.6],
  [77, 152, 2],
  [54, 96, 1.5],
]
  .map(circle)
  .join(' ');
