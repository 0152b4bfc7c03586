// Spent: totals in each currency and in one, how they moved, and what a year of them would buy.
import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { CurrencyDropdown } from '../../components/forms/CurrencyDropdown';
import { PintGlass } from '../../components/glass/PintGlass';
import { Ladder } from '../../components/spent/Ladder';
import { PeriodSpend } from '../../components/spent/PeriodSpend';
import { FieldFrame } from '../../components/ui/inputs/FieldFrame';
import { FullScreenMessage } from '../../components/ui/layout/FullScreenMessage';
import { ScreenFrame } from '../../components/ui/layout/ScreenFrame';
import { ScrollBody } from '../../components/ui/layout/ScrollBody';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import { hasPaidDrink } from '../../journal/drinks/history';
import { useActions, useJournal } from '../../store/hooks';

export function SpentScreen({ navigation }) {
  const { journal, today } = useJournal();
  const { saveSettings } = useActions();
  const scroller = useRef(null);
  useScrollToTop(scroller);

  const openRates = () => navigation.navigate('Rates');
  const picker = (
    <CurrencyDropdown
      testID="display-currency"
      label="Show totals in"
      journal={journal}
      value={journal.settings.displayCurrency}
      onChange={(displayCurrency) => saveSettings({ displayCurrency })}
    />
  );

  return (
    <ScreenFrame
      header={<TitleBar title="Spent" onSettings={() => navigation.navigate('Settings')} />}
    >
      <ScrollBody ref={scroller}>
        {hasPaidDrink(journal.days) ? (
          <>
            <PeriodSpend journal={journal} today={today} picker={picker} onOpenRates={openRates} />
            <Ladder journal={journal} today={today} onOpenRates={openRates} />
          </>
        ) : (
          <>
            <FieldFrame label="Show totals in">{picker}</FieldFrame>
            <FullScreenMessage
              picture={<PintGlass />}
              title="Nothing spent yet"
              text="What you pay for will add up here."
            />
          </>
        )}
      </ScrollBody>
    </ScreenFrame>
  );
}
