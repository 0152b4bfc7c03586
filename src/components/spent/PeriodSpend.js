// What was spent in the week, the month or the 365 days that the person has stepped to.
import { StyleSheet, View } from 'react-native';
import { periodAround } from '../../journal/figures/periods';
import { rangeFigures } from '../../journal/figures/rangeFigures';
import { trendOf } from '../../journal/figures/trend';
import { isStale } from '../../journal/money/rates';
import { monthOf } from '../../journal/time/calendar';
import { monthLabel, rangeLabel } from '../../journal/time/dateLabels';
import { format } from '../../lib/locale';
import { MIN_TOUCH_SIZE, space } from '../../theme/metrics';
import { RateWarning } from '../rates/RateWarning';
import { ArrowStepper } from '../ui/buttons/ArrowStepper';
import { ChoiceBar } from '../ui/inputs/ChoiceBar';
import { Card } from '../ui/layout/Card';
import { ListGroup } from '../ui/lists/ListGroup';
import { FittedText } from '../ui/text/FittedText';
import { TotalRow } from './TotalRow';
import { TrendChart } from './TrendChart';

const PERIODS = [
  { value: 'week', label: 'Week', testID: 'period-week' },
  { value: 'month', label: 'Month', testID: 'period-month' },
  { value: 'year', label: '365 days', testID: 'period-year' },
];

/** The `place` is a `period` around a `dayKey`. Without one, it follows today. */
export function PeriodSpend({
  journal,
  today,
  place,
  picker,
  onMove,
  onOpenCurrency,
  onOpenRates,
}) {
  const { period, dayKey } = place;
  const { range, previous, next } = periodAround(journal, period, dayKey ?? today, today);
  const { spend } = rangeFigures(journal, range, today);
  const title = period === 'month' ? monthLabel(monthOf(range.from)) : rangeLabel(range, today);
  const stepTo = (other) => onMove({ period, dayKey: other === today ? null : other });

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

  function renderTotal(total) {
    const { currency, link } = total;
    const isForeign = currency !== spend.currency;
    return (
      <TotalRow
        key={currency}
        testID={`spent-row-${currency}`}
        title={currency}
        remark={isForeign && link && isStale(link, today) && 'stale rate'}
        total={total}
        displayCurrency={spend.currency}
        onPress={isForeign && (() => onOpenCurrency({ currency, range }))}
      />
    );
  }

  return (
    <>
      <ChoiceBar
        label="Period"
        options={PERIODS}
        value={period}
        onChange={(chosen) => onMove({ period: chosen, dayKey })}
      />
      <Card>
        {heading}
        <View style={styles.body}>
          <View style={styles.line}>
            <FittedText testID="spent-total" kind="total" tabular style={styles.total}>
              {format.spend(spend)}
            </FittedText>
            {picker}
          </View>
          <RateWarning missing={spend.missing} onPress={onOpenRates} />
          <TrendChart
            trend={trendOf(journal, period, range, today)}
            isWeekly={period === 'year'}
            today={today}
          />
        </View>
      </Card>
      {spend.totals.length > 0 && (
        <ListGroup title="As logged">{spend.totals.map(renderTotal)}</ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: space[12] },
  body: { gap: space[4], padding: space[12], paddingTop: 0 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space[8] },
  // Large text sends the picker to a line of its own.
  total: { flexGrow: 1, width: '60%' },
});
