// How a form's price follows its currency. A stored price never changes currency by itself.
import { commonestPrice } from '../drinks/history';
import { priceText } from './fields';

/** Returns a `followChange` for one opening of a form, which remembers what that form has shown. */
export function createPriceRule(opened, { days }, format) {
  const shown = { [opened.currency]: opened.price };
  let isTyped = false;

  return (values, changes) => {
    if ('price' in changes) isTyped = true;
    const { currency = values.currency } = changes;
    if (currency === values.currency) return changes;

    // A price typed just before choosing a new currency was meant for that one, and not for the old.
    const moves = isTyped && values.price.trim() !== '' && !shown[currency];
    const price = moves
      ? values.price
      : shown[currency] || priceText(commonestPrice(days, currency), currency, format);
    if (moves) shown[values.currency] ||= values.price;
    else if (values.price) shown[values.currency] = values.price;
    isTyped = false;
    return { ...changes, price };
  };
}
