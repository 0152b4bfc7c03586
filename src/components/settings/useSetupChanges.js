// How one choice in Setup moves the others.
import { useRef } from 'react';
import { regionDefaults } from '../../journal/settings/regions';
import { currencyChange } from '../forms/currencyChange';

export function useSetupChanges(form, journal, isFirstSetup = false) {
  // At first Setup, totals are shown in the currency paid in until another is chosen.
  const isDisplayChosen = useRef(!isFirstSetup);

  const withCurrency = (currency) => ({
    ...currencyChange(form, journal, currency),
    ...(!isDisplayChosen.current && { displayCurrency: currency }),
  });

  return {
    onCurrency: (currency) => form.change(withCurrency(currency)),

    onRegion(region) {
      if (region === form.getValues('region')) return;
      const { logCurrency, ...defaults } = regionDefaults(region, { isFirstSetup });
      form.change({ ...defaults, ...withCurrency(logCurrency) });
    },

    onDisplayCurrency(displayCurrency) {
      isDisplayChosen.current = true;
      form.change({ displayCurrency });
    },
  };
}
