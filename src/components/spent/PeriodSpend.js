// What was spent in the week, the month or the 365 days that the person has stepped to.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { periodAround } from '../../journal/figures/periods';
import { rangeFigures } from '../../journal/figures/rangeFigures';
import { trendOf } from '../../journal/figures/trend';
import { isInRange, monthOf } from '../../journal/time/calendar';
import { monthLabel, rangeLabel } from '../../journal/time/dateLabels';
import { MIN_TOUCH_SIZE, space } from '../../theme/metrics';
import { ArrowStepper } from '../ui/buttons/ArrowStepper';
import { ChoiceBar } from '../ui/inputs/ChoiceBar';
import { FittedText } from '../ui/text/FittedText';
import { CurrencyTable } from './CurrencyTable';
import { TotalCard } from './TotalCard';
import { TrendChart } from './TrendChart';

const PERIODS = [
  { value: 'week', label: 'Week', testID: 'period-week' },
  { value: 'month', label: 'Month', testID: 'period-month' },
  { value: 'year', label: '365 days', testID: 'period-year' },
];

export function PeriodSpend({ journal, today, picker, onOpenRates }) {
  // Without a `dayKey`, the period follows today.
  const [{ period, dayKey }, show] = useState({ period: 'week' });
  const { range, previous, next } = periodAround(journal, period, dayKey ?? today, today);
  const { spend } = rangeFigures(journal, range, today);
  const title = period === 'month' ? monthLabel(monthOf(range.from)) : rangeLabel(range, today);

  function stepTo(other) {
    const isPresent = isInRange(today, periodAround(journal, period, other, today).range);
    show({ period, dayKey: isPresent ? undefined : other });
  }

  const heading =
    period === 'year' ? (
      <View style={styles.heading}>
        <FittedText testID="period-title" kind="strong" centred>
          {title}
        </FittedText>
      </View>
    ) : (
      <ArrowStepper
        testIDPrefix="period"
        noun={period}
        title={title}
        onPrevious={previous && (() => stepTo(previous))}
        onNext={next && (() => stepTo(next))}
      />
    );

  return (
    <>
      <ChoiceBar
        label="Period"
        options={PERIODS}
        value={period}
        onChange={(chosen) => show({ period: chosen })}
      />
      <TotalCard heading={heading} spend={spend} picker={picker} onOpenRates={onOpenRates}>
        <TrendChart
          trend={trendOf(journal, period, range, today)}
          isWeekly={period === 'year'}
          today={today}
        />
      </TotalCard>
      <CurrencyTable totals={spend.totals} journal={journal} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: space[12] },
});
