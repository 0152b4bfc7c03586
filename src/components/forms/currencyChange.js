// The values that follow a change of currency: a price in one is never carried over to another.
import { priceText } from '../../journal/forms/typedFields';
import { lastPricePaid } from '../../journal/history';
import { decimalMark } from '../../lib/locale';

export function currencyChange(form, journal, currency) {
  if (currency === form.getValues('currency')) return {};
  const price = priceText(lastPricePaid(journal.days, currency), currency, decimalMark);
  return { currency, price };
}
