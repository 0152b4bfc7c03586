// Spent: totals in each currency and in one, how they moved, and what a year of them would buy.
import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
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
import { usePlace } from '../usePlace';
import { CurrencySheet } from './CurrencySheet';

const THIS_WEEK = { period: 'week', dayKey: null };

export function SpentScreen({ navigation, route: { params } }) {
  const { journal, today } = useJournal();
  const { saveSettings } = useActions();
  const [openCurrency, setOpenCurrency] = useState(null);
  const scroller = useRef(null);
  useScrollToTop(scroller);

  const arrival = params?.showsWeek && params;
  const [place, setPlace] = usePlace(THIS_WEEK, arrival);
  useEffect(() => {
    if (arrival) scroller.current.scrollTo({ y: 0, animated: false });
  }, [arrival]);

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
            <PeriodSpend
              journal={journal}
              today={today}
              place={place}
              picker={picker}
              onMove={setPlace}
              onOpenCurrency={setOpenCurrency}
              onOpenRates={openRates}
            />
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
      {openCurrency && <CurrencySheet {...openCurrency} onClose={() => setOpenCurrency(null)} />}
    </ScreenFrame>
  );
}
