// A choice of currency, with the ones that the journal uses at the top.
import { currencyChoices, currencyLabel } from '../../journal/currencies';
import { currenciesInUse } from '../../journal/history';
import { Dropdown } from '../ui/Dropdown';

const optionOf = (value) => ({ value, label: currencyLabel(value) });

export function CurrencyDropdown({ journal, ...props }) {
  const listOptions = () => currencyChoices(currenciesInUse(journal)).map(optionOf);
  return <Dropdown {...props} text={props.value} listOptions={listOptions} />;
}
