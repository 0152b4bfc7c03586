// Spacing, corners and the sizes that layouts share.

export const space = { 4: 4, 8: 8, 12: 12, 16: 16, 24: 24, 32: 32 };

export const radii = { small: 10, medium: 14, large: 20, round: 999 };

/** The least height and width of anything that can be pressed. */
export const MIN_TOUCH_SIZE = 44;

/** On a tablet or in a desktop browser the app stays a phone-shaped column. */
export const COLUMN = { width: '100%', maxWidth: 560, alignSelf: 'center' };

export const DISABLED = { opacity: 0.35 };

export const dropShadow = (palette) => ({ boxShadow: `0 6px 18px ${palette.shadow}` });
