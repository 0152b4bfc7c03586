// The ranges that typed and restored values must keep to.

export const PRICE_MAJOR = { min: 0, max: 1_000_000 };
export const VOLUME_ML = { min: 1, max: 5000 };
export const ABV_PCT = { min: 0, max: 20 };
export const INTENTION = { min: 1, max: 99 };
export const RATE = { min: 1e-12, max: 1e12 };

export const isWithin = (value, { min, max }) => value >= min && value <= max;
