// The pairs of fields that a drink and the usual settings have in common.
import { priceText, readAbv, readPrice, readSize, sizeText } from './typedFields';
import { numberText } from './typedNumber';

export const priceFields = ({ price, currency }, decimalMark) => ({
  initial: { price: priceText(price, currency, decimalMark), currency },
  readers: {
    price: (values) => readPrice(values.price, { currency: values.currency, decimalMark }),
  },
});

export const sizeFields = ({ volumeMl, abvPct }, unit, decimalMark) => ({
  initial: { size: sizeText(volumeMl, unit, decimalMark), abv: numberText(abvPct, decimalMark) },
  readers: {
    size: (values) => readSize(values.size, { unit, openedMl: volumeMl, decimalMark }),
    abv: (values) => readAbv(values.abv, { decimalMark }),
  },
});
