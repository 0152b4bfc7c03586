// Days: a calendar of the month, its weeks, and the way into its year.
import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MonthCard } from '../../components/days/MonthCard';
import { WeekList } from '../../components/days/WeekList';
import { YearSheet } from '../../components/days/YearSheet';
import { RateWarning } from '../../components/rates/RateWarning';
import { ActionButton } from '../../components/ui/buttons/ActionButton';
import { ScreenFrame } from '../../components/ui/layout/ScreenFrame';
import { ScrollBody } from '../../components/ui/layout/ScrollBody';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import { AppText } from '../../components/ui/text/AppText';
import { neighbouringMonths } from '../../journal/figures/monthSteps';
import { rangeFigures } from '../../journal/figures/rangeFigures';
import { monthOf, monthRange, yearOf } from '../../journal/time/calendar';
import { format } from '../../lib/locale';
import { useJournal } from '../../store/hooks';
import { space } from '../../theme/metrics';

export function DaysScreen({ navigation, route: { params } }) {
  const { journal, today } = useJournal();
  const { days, settings } = journal;
  const [isYearOpen, setYearOpen] = useState(false);

  const scroller = useRef(null);
  const calendar = useRef(null);
  useScrollToTop(scroller);

  // While it is null the calendar follows today into a new month.
  const [turnedTo, setTurnedTo] = useState(null);
  const month = turnedTo ?? monthOf(today);
  const turnTo = (other) => setTurnedTo(other === monthOf(today) ? null : other);
  const { previous, next } = neighbouringMonths(days, month, today);
  const figures = rangeFigures(journal, monthRange(month), today);

  // Each arrival from Today's week shows the present weeks, wherever the calendar was left.
  const [seenParams, setSeenParams] = useState(params);
  if (params !== seenParams) {
    setSeenParams(params);
    if (params?.showsWeeks) setTurnedTo(null);
  }
  useEffect(() => {
    if (!params?.showsWeeks) return;
    const scrollPast = (_x, _y, _width, height) => scroller.current?.scrollTo({ y: height });
    requestAnimationFrame(() => calendar.current?.measure(scrollPast));
  }, [params]);

  function openRates() {
    setYearOpen(false);
    navigation.navigate('Rates');
  }

  function openMonth(other) {
    setYearOpen(false);
    turnTo(other);
  }

  return (
    <ScreenFrame
      header={<TitleBar title="Days" onSettings={() => navigation.navigate('Settings')} />}
    >
      <ScrollBody ref={scroller}>
        <MonthCard
          ref={calendar}
          month={month}
          days={days}
          today={today}
          weekStart={settings.weekStart}
          onPrevious={() => turnTo(previous)}
          onNext={next && (() => turnTo(next))}
          onOpenDay={(dayKey) => navigation.navigate('Day', { dayKey })}
          onOpenYear={() => setYearOpen(true)}
        >
          <View style={styles.summary}>
            <AppText testID="month-summary" kind="note" color="secondaryLabel" centred>
              {figures.count === 0
                ? 'Tap a day to add a drink to it.'
                : format.totals(figures, settings)}
            </AppText>
            <RateWarning missing={figures.spend.missing} onPress={openRates} />
          </View>
        </MonthCard>
        <WeekList journal={journal} month={month} today={today} onOpenRates={openRates} />
        {month !== monthOf(today) && (
          <ActionButton
            testID="month-now"
            label="Back to this month"
            kind="secondary"
            onPress={() => setTurnedTo(null)}
          />
        )}
      </ScrollBody>
      {isYearOpen && (
        <YearSheet
          journal={journal}
          today={today}
          opensOn={yearOf(month)}
          onOpenMonth={openMonth}
          onOpenRates={openRates}
          onClose={() => setYearOpen(false)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ summary: { padding: space[8] } });
