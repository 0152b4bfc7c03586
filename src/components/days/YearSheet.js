// A year, its average week and its twelve months. Each part keeps its room when it has nothing to say,
// so the arrows stay under the thumb.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { yearFigures } from '../../journal/figures/year';
import { monthOf } from '../../journal/time/calendar';
import { format } from '../../lib/locale';
import { space } from '../../theme/metrics';
import { RateWarning } from '../rates/RateWarning';
import { ActionButton } from '../ui/buttons/ActionButton';
import { ArrowStepper } from '../ui/buttons/ArrowStepper';
import { BottomSheet } from '../ui/overlays/BottomSheet';
import { AppText } from '../ui/text/AppText';
import { AverageWeek } from './AverageWeek';
import { MonthTile } from './MonthTile';

export function YearSheet({ journal, today, opensOn, onOpenMonth, onOpenRates, onClose }) {
  const { settings } = journal;
  const [year, setYear] = useState(opensOn);
  const { total, average, months, previous, next } = yearFigures(journal, year, today);
  const { missing } = total.spend;

  const renderHeader = (title) => (
    <ArrowStepper
      testIDPrefix="year"
      noun="year"
      title={String(year)}
      onPrevious={previous !== null && (() => setYear(previous))}
      onNext={next !== null && (() => setYear(next))}
    >
      {title}
    </ArrowStepper>
  );

  return (
    <BottomSheet
      title={String(year)}
      renderHeader={renderHeader}
      footer={
        <ActionButton testID="sheet-cancel" label="Close" kind="secondary" onPress={onClose} />
      }
      onDismiss={onClose}
    >
      <View>
        <AppText testID="year-total" color="secondaryLabel" centred maxFontSizeMultiplier={1.5}>
          {format.totals(total, settings)}
        </AppText>
        <RateWarning missing={missing} keepsItsPlace onPress={onOpenRates} style={styles.warning} />
      </View>
      {average ? (
        <AverageWeek
          testID="year-average"
          title={`An average week, of ${average.weekCount}`}
          average={average}
          settings={settings}
        >
          {/* The warning above serves both, unless the weeks around New Year make them differ. */}
          {average.spend.missing.join() !== missing.join() && (
            <RateWarning missing={average.spend.missing} endsRow onPress={onOpenRates} />
          )}
        </AverageWeek>
      ) : (
        <AverageWeek title="An average needs two full weeks" settings={settings} />
      )}
      <View style={styles.months}>
        {months.map((figures, index) => (
          <MonthTile
            key={index}
            figures={figures}
            settings={settings}
            isAhead={figures.month > monthOf(today)}
            onPress={() => onOpenMonth(figures.month)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // Its target is taller than its words.
  warning: { marginTop: -space[8], marginBottom: -space[16] },
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: space[8] },
});
