// Spacing, corners and the sizes that layouts share.

export const space = { hair: 4, tight: 8, snug: 12, base: 16, wide: 24, vast: 32 };

export const corner = { small: 10, medium: 14, large: 20, round: 999 };

/** The least height and width of anything that can be pressed. */
export const TARGET = 44;

/** On a tablet or in a desktop browser the app stays a phone-shaped column. */
export const COLUMN = { width: '100%', maxWidth: 560, alignSelf: 'center' };

export const floating = (palette) => ({ boxShadow: `0 6px 18px ${palette.shadow}` });
