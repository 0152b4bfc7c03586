// Spent: totals in each currency and in one, how they moved, and what a year of them would buy.
import { useState } from 'react';
import { CurrencyDropdown } from '../../components/forms/CurrencyDropdown';
import { PintGlass } from '../../components/glass/PintGlass';
import { CurrencyTable } from '../../components/spent/CurrencyTable';
import { Ladder } from '../../components/spent/Ladder';
import { TotalCard } from '../../components/spent/TotalCard';
import { TrendChart } from '../../components/spent/TrendChart';
import { ChoiceBar } from '../../components/ui/inputs/ChoiceBar';
import { FieldFrame } from '../../components/ui/inputs/FieldFrame';
import { FullScreenMessage } from '../../components/ui/layout/FullScreenMessage';
import { ScreenFrame } from '../../components/ui/layout/ScreenFrame';
import { ScrollBody } from '../../components/ui/layout/ScrollBody';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import { hasPaidDrink } from '../../journal/drinks/history';
import { periodRange, trendOf } from '../../journal/figures/trend';
import { spendIn } from '../../journal/money/spend';
import { useActions, useJournal } from '../../store/hooks';

const PERIODS = [
  { value: 'week', label: 'Week', testID: 'period-week' },
  { value: 'month', label: 'Month', testID: 'period-month' },
  { value: 'year', label: '365 days', testID: 'period-year' },
];

export function SpentScreen({ navigation }) {
  const { journal, today } = useJournal();
  const { displayCurrency, weekStart } = journal.settings;
  const { saveSettings } = useActions();
  const [period, setPeriod] = useState('week');

  const openRates = () => navigation.navigate('Rates');

  const header = <TitleBar title="Spent" onSettings={() => navigation.navigate('Settings')} />;
  const picker = (
    <CurrencyDropdown
      testID="display-currency"
      label="Show totals in"
      journal={journal}
      value={displayCurrency}
      onChange={(chosen) => saveSettings({ displayCurrency: chosen })}
    />
  );

  if (!hasPaidDrink(journal.days)) {
    return (
      <ScreenFrame header={header}>
        <ScrollBody>
          <FieldFrame label="Show totals in">{picker}</FieldFrame>
          <FullScreenMessage
            picture={<PintGlass />}
            title="Nothing spent yet"
            text="What you pay for will add up here."
          />
        </ScrollBody>
      </ScreenFrame>
    );
  }

  const range = periodRange(period, today, weekStart);
  const spend = spendIn(journal, range);
  return (
    <ScreenFrame header={header}>
      <ScrollBody>
        <ChoiceBar label="Period" options={PERIODS} value={period} onChange={setPeriod} />
        <TotalCard range={range} spend={spend} picker={picker} onOpenRates={openRates}>
          <TrendChart
            points={trendOf(journal, period, today)}
            period={period}
            range={range}
            currency={displayCurrency}
          />
        </TotalCard>
        <CurrencyTable totals={spend.totals} />
        <Ladder journal={journal} today={today} onOpenRates={openRates} />
      </ScrollBody>
    </ScreenFrame>
  );
}
