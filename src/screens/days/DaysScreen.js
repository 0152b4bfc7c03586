// Days: a calendar of the month, and what the month came to.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MonthCard } from '../../components/days/MonthCard';
import { RateWarning } from '../../components/rates/RateWarning';
import { ActionButton } from '../../components/ui/buttons/ActionButton';
import { ScreenFrame } from '../../components/ui/layout/ScreenFrame';
import { ScrollBody } from '../../components/ui/layout/ScrollBody';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import { AppText } from '../../components/ui/text/AppText';
import { drinksIn } from '../../journal/drinks/dayIndex';
import { neighbouringMonths } from '../../journal/figures/monthSteps';
import { joinWithDots, pluralise } from '../../journal/format';
import { spendOn } from '../../journal/money/spend';
import { monthOf, monthRange } from '../../journal/time/calendar';
import { format } from '../../lib/locale';
import { useJournal } from '../../store/hooks';
import { space } from '../../theme/metrics';

export function DaysScreen({ navigation }) {
  const { journal, today } = useJournal();
  const { days, settings } = journal;

  // While it is null the calendar follows today into a new month.
  const [turnedTo, setTurnedTo] = useState(null);
  const month = turnedTo ?? monthOf(today);
  const turnTo = (other) => setTurnedTo(other === monthOf(today) ? null : other);
  const { previous, next } = neighbouringMonths(days, month, today);

  const drinks = drinksIn(days, monthRange(month));
  const spend = spendOn(drinks, journal);

  return (
    <ScreenFrame
      header={<TitleBar title="Days" onSettings={() => navigation.navigate('Settings')} />}
    >
      <ScrollBody>
        <MonthCard
          month={month}
          onPrevious={() => turnTo(previous)}
          onNext={next && (() => turnTo(next))}
          days={days}
          today={today}
          weekStart={settings.weekStart}
          onOpen={(dayKey) => navigation.navigate('Day', { dayKey })}
        />
        <View style={styles.summary}>
          <AppText testID="month-summary" kind="note" color="tertiaryLabel">
            {drinks.length === 0
              ? 'Tap a day to add a drink to it.'
              : joinWithDots(pluralise(drinks.length, 'drink'), format.spend(spend))}
          </AppText>
          <RateWarning missing={spend.missing} onPress={() => navigation.navigate('Rates')} />
        </View>
        {month !== monthOf(today) && (
          <ActionButton
            label="Back to this month"
            kind="secondary"
            onPress={() => setTurnedTo(null)}
          />
        )}
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ summary: { paddingHorizontal: space[4] } });
