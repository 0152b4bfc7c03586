// Spent: totals in each currency and in one, how they moved, and what a year of them would buy.
import { useState } from 'react';
import { CurrencyDropdown } from '../../components/forms/CurrencyDropdown';
import { PintGlass } from '../../components/glass/PintGlass';
import { CurrencyTable } from '../../components/spent/CurrencyTable';
import { Ladder } from '../../components/spent/Ladder';
import { TotalCard } from '../../components/spent/TotalCard';
import { TrendChart } from '../../components/spent/TrendChart';
import { AfterPaint } from '../../components/ui/AfterPaint';
import { Labelled } from '../../components/ui/Labelled';
import { OneOf } from '../../components/ui/OneOf';
import { Page } from '../../components/ui/Page';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { Statement } from '../../components/ui/Statement';
import { TitleBar } from '../../components/ui/TitleBar';
import { hasPaidDrink } from '../../journal/history';
import { spendIn } from '../../journal/spend';
import { periodRange, trendOf } from '../../journal/trend';
import { useActions } from '../../store/context';
import { useJournal } from '../useJournal';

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
      <Page header={header}>
        <ScrollBody>
          <Labelled label="Show totals in">{picker}</Labelled>
          <Statement
            picture={<PintGlass />}
            title="Nothing spent yet"
            text="What you pay for will add up here."
          />
        </ScrollBody>
      </Page>
    );
  }

  const range = periodRange(period, today, weekStart);
  const spend = spendIn(journal, range);
  return (
    <Page header={header}>
      <ScrollBody>
        <OneOf label="Period" options={PERIODS} value={period} onChange={setPeriod} />
        <TotalCard range={range} spend={spend} picker={picker} onOpenRates={openRates}>
          <TrendChart
            points={trendOf(journal, period, today)}
            period={period}
            range={range}
            currency={displayCurrency}
          />
        </TotalCard>
        <CurrencyTable totals={spend.totals} />
        <AfterPaint>
          <Ladder journal={journal} today={today} onOpenRates={openRates} />
        </AfterPaint>
      </ScrollBody>
    </Page>
  );
}
