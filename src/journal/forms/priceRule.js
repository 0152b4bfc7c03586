// How a form's price follows its currency. A stored price never changes currency by itself.
import { commonestPrice } from '../drinks/history';
import { priceText } from './fields';

/** For one opening of a form. It remembers the price that each currency was left with. */
export function createPriceRule(opened, { days }, format) {
  const shown = { [opened.currency]: opened.price };
  let isTyped = false;

  function followPrice(values, changes) {
    const { currency = values.currency } = changes;
    // A recent drink, or a region's usual one, brings its price and its currency together.
    const isBrought = 'currency' in changes && 'price' in changes;
    if (currency === values.currency && !isBrought) {
      isTyped ||= 'price' in changes;
      return changes;
    }

    // A price typed just before choosing a new currency was meant for that one, and not for the old.
    const moves = isTyped && values.price.trim() !== '' && !shown[currency];
    if (moves) shown[values.currency] ||= values.price;
    else if (values.price) shown[values.currency] = values.price;
    isTyped = false;

    const price = moves ? values.price : changes.price || shown[currency];
    return {
      ...changes,
      price: price || priceText(commonestPrice(days, currency), currency, format),
    };
  }

  return { followPrice, priceLeftIn: (currency) => shown[currency] ?? '' };
}
