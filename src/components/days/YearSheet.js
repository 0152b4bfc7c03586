// A year and its twelve months. Its height never changes, so its arrows stay under the thumb.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { journalRange } from '../../journal/drinks/history';
import { rangeFigures } from '../../journal/figures/rangeFigures';
import { monthOf, monthRange, monthsOfYear, yearOf, yearRange } from '../../journal/time/calendar';
import { format } from '../../lib/locale';
import { space } from '../../theme/metrics';
import { RateWarning } from '../rates/RateWarning';
import { ActionButton } from '../ui/buttons/ActionButton';
import { ArrowStepper } from '../ui/buttons/ArrowStepper';
import { BottomSheet } from '../ui/overlays/BottomSheet';
import { FittedText } from '../ui/text/FittedText';
import { MonthTile } from './MonthTile';

export function YearSheet({ journal, today, opensOn, onOpenMonth, onOpenRates, onClose }) {
  const [year, setYear] = useState(opensOn);
  const { from, to } = journalRange(journal.days, today);
  const figures = rangeFigures(journal, yearRange(year), today);

  const renderHeader = (title) => (
    <ArrowStepper
      testIDPrefix="year"
      noun="year"
      title={String(year)}
      onPrevious={year > Math.min(yearOf(from), yearOf(today)) && (() => setYear(year - 1))}
      onNext={year < yearOf(to) && (() => setYear(year + 1))}
    >
      {title}
    </ArrowStepper>
  );

  return (
    <BottomSheet title={String(year)} renderHeader={renderHeader} onDismiss={onClose}>
      <View>
        <FittedText centred testID="year-total" color="secondaryLabel">
          {format.totals(figures, journal.settings)}
        </FittedText>
        <RateWarning
          missing={figures.spend.missing}
          keepsItsPlace
          onPress={onOpenRates}
          style={styles.warning}
        />
      </View>
      <View style={styles.months}>
        {monthsOfYear(year).map((month, index) => (
          <MonthTile
            key={index}
            month={month}
            figures={rangeFigures(journal, monthRange(month), today)}
            isAhead={month > monthOf(today)}
            onPress={() => onOpenMonth(month)}
          />
        ))}
      </View>
      <ActionButton testID="sheet-cancel" label="Close" kind="secondary" onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  warning: { marginVertical: -space[8] },
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: space[8] },
});
