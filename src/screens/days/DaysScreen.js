// Days: a calendar of the month, its weeks, and the way into its year.
import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { MonthCard } from '../../components/days/MonthCard';
import { WeekList } from '../../components/days/WeekList';
import { YearSheet } from '../../components/days/YearSheet';
import { RateWarning } from '../../components/rates/RateWarning';
import { PressableScale } from '../../components/ui/buttons/PressableScale';
import { ScreenFrame } from '../../components/ui/layout/ScreenFrame';
import { ScrollBody } from '../../components/ui/layout/ScrollBody';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import { useBottomInset } from '../../components/ui/layout/useBottomInset';
import { AppText } from '../../components/ui/text/AppText';
import { FittedText } from '../../components/ui/text/FittedText';
import { neighbouringMonths } from '../../journal/figures/periods';
import { rangeFigures } from '../../journal/figures/rangeFigures';
import { monthOf, monthRange, yearOf } from '../../journal/time/calendar';
import { format } from '../../lib/locale';
import { useJournal } from '../../store/hooks';
import { dropShadow, MIN_TOUCH_SIZE, radii, space } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { usePlace } from '../usePlace';

export function DaysScreen({ navigation, route: { params } }) {
  const styles = useStyles();
  const bottom = useBottomInset() + space[8];
  const { journal, today } = useJournal();
  const { days, settings } = journal;
  const [isYearOpen, setYearOpen] = useState(false);

  const scroller = useRef(null);
  const calendar = useRef(null);
  useScrollToTop(scroller);

  const arrival = params?.showsWeeks && params;
  // While it is null the calendar follows today into a new month.
  const [turnedTo, setTurnedTo] = usePlace(null, arrival);
  const month = turnedTo ?? monthOf(today);
  const turnTo = (other) => setTurnedTo(other === monthOf(today) ? null : other);
  const { previous, next } = neighbouringMonths(days, month, today);
  const figures = rangeFigures(journal, monthRange(month), today);
  const emptyText =
    month > monthOf(today) ? 'This month is still to come.' : 'Tap a day to add a drink to it.';

  useEffect(() => {
    if (!arrival) return;
    const scrollPast = (_x, _y, _width, height) => scroller.current?.scrollTo({ y: height });
    requestAnimationFrame(() => calendar.current?.measure(scrollPast));
  }, [arrival]);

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
              {figures.count === 0 ? emptyText : format.totals(figures, settings)}
            </AppText>
            <RateWarning missing={figures.spend.missing} onPress={openRates} />
          </View>
        </MonthCard>
        <WeekList journal={journal} month={month} today={today} onOpenRates={openRates} />
        {month !== monthOf(today) && <View style={styles.underButton} />}
      </ScrollBody>
      {month !== monthOf(today) && (
        <PressableScale
          testID="month-now"
          onPress={() => setTurnedTo(null)}
          style={[styles.button, { bottom }]}
        >
          <FittedText kind="small" color="onBrand" maxFontSizeMultiplier={2}>
            Back to this month
          </FittedText>
        </PressableScale>
      )}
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

const useStyles = paletteStyles((palette) => ({
  summary: { padding: space[8] },
  // The way back floats above the tab bar, and the last week can scroll clear of it.
  button: {
    position: 'absolute',
    alignSelf: 'center',
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space[16],
    borderRadius: radii.round,
    backgroundColor: palette.brand,
    ...dropShadow(palette),
  },
  underButton: { height: space[32] },
}));
