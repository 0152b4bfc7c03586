// The pairs of fields that a drink and the usual settings have in common.
import { priceText, readAbv, readPrice, readSize, sizeText } from './typedFields';
import { numberText } from './typedNumber';

export const priceFields = ({ price, currency }, decimalMark) => ({
  initial: { price: priceText(price, currency, decimalMark), currency },
  readers: {
    price: (values) => readPrice(values.price, { currency: values.currency, decimalMark }),
  },
});

/** The values that put an exact size in the field, however its text is rounded. */
export const sizeValues = (ml, unit, decimalMark) => ({
  size: sizeText(ml, unit, decimalMark),
  shownMl: ml,
});

export function sizeFields({ volumeMl, abvPct }, unit, decimalMark) {
  const abvText = numberText(abvPct, decimalMark);
  return {
    initial: { ...sizeValues(volumeMl, unit, decimalMark), abv: abvText },
    readers: {
      size: ({ size, shownMl }) => readSize(size, { unit, shownMl, decimalMark }),
      // A restored drink can have more decimals than may be typed.
      abv: ({ abv }) => (abv === abvText ? { value: abvPct } : readAbv(abv, { decimalMark })),
    },
  };
}
