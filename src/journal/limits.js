// The limits that typing, launch, every write and restore all keep to.

export const PRICE_MAJOR = { min: 0, max: 1_000_000 };
export const VOLUME_ML = { min: 1, max: 5000 };
export const ABV_PCT = { min: 0, max: 20 };
export const INTENTION = { min: 1, max: 99 };
export const RATE = { min: 1e-12, max: 1e12 };
export const DAY_END_HOUR = { min: 0, max: 6 };
export const DRINKS_AT_ONCE = { min: 1, max: 20 };
export const NAME_LENGTH = 40;

// Android cannot read a stored value over about 2 MB. A chunk of drinks stays under that, as do the rates.
export const CHUNK_SIZE = 5000;
export const CHUNK_BYTES = 1_950_000;
export const CHUNK_COUNT = 20;
export const MAX_DRINKS = CHUNK_SIZE * CHUNK_COUNT;
export const MAX_RATES = 15_000;

export const isWithin = (value, { min, max }) => value >= min && value <= max;
