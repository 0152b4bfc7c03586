// A choice of currency, with the ones that the journal uses at the top. The list is long, and
// nobody can open it in its first frame.
import { currenciesInUse } from '../../journal/drinks/history';
import { currencyChoices, currencyLabel } from '../../journal/money/currencies';
import { Dropdown } from '../ui/inputs/Dropdown';
import { useIsFirstFrame } from '../ui/layout/useIsFirstFrame';

const optionOf = (value) => ({ value, label: currencyLabel(value) });

export function CurrencyDropdown({ journal, value, ...props }) {
  const codes = useIsFirstFrame() ? [value] : currencyChoices(currenciesInUse(journal));
  return <Dropdown {...props} value={value} text={value} options={codes.map(optionOf)} />;
}
