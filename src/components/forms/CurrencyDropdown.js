// A choice of currency, with the ones that the journal uses at the top.
import { useState } from 'react';
import { currencyChoices, currencyLabel } from '../../journal/currencies';
import { currenciesInUse } from '../../journal/history';
import { Dropdown } from '../ui/Dropdown';

export function CurrencyDropdown({ journal, ...props }) {
  // Fixed while it is on screen: a list that reorders under a native picker moves its selection.
  const [options] = useState(() =>
    currencyChoices(currenciesInUse(journal)).map((value) => ({
      value,
      label: currencyLabel(value),
    })),
  );
  return <Dropdown {...props} text={props.value} options={options} />;
}
