// A choice of currency, with the ones that the journal uses at the top.
import { currenciesInUse } from '../../journal/drinks/history';
import { currencyChoices, currencyLabel } from '../../journal/money/currencies';
import { Dropdown } from '../ui/inputs/Dropdown';

const optionOf = (value) => ({ value, label: currencyLabel(value) });

export function CurrencyDropdown({ journal, value, ...props }) {
  const codes = currencyChoices(currenciesInUse(journal));
  return <Dropdown {...props} value={value} text={value} options={codes.map(optionOf)} />;
}
