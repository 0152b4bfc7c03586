// The values that follow a change of currency. A price in one is never carried over to another, and
// going back to the form's first currency brings its price back.
import { lastPricePaid } from '../../journal/drinks/history';
import { priceText } from '../../journal/forms/typedFields';
import { decimalMark } from '../../lib/locale';

export function currencyChange(form, journal, currency) {
  if (currency === form.getValues('currency')) return {};
  if (currency === form.initial.currency) return { currency, price: form.initial.price };
  const price = priceText(lastPricePaid(journal.days, currency), currency, decimalMark);
  return { currency, price };
}
