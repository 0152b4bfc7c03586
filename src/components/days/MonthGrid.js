// The days of one month, in weeks. Cells are keyed by place, so another month reuses them.
import { StyleSheet, View } from 'react-native';
import { drinksOn } from '../../journal/drinks/dayIndex';
import { monthGrid, weekdayNames } from '../../journal/time/calendar';
import { space } from '../../theme/metrics';
import { AppText } from '../ui/text/AppText';
import { DayCell, SEVENTH } from './DayCell';

export function MonthGrid({ month, days, today, weekStart, onOpen }) {
  return (
    <>
      <View aria-hidden style={[styles.week, styles.names]}>
        {weekdayNames(weekStart).map((name) => (
          <AppText key={name} kind="note" color="tertiaryLabel" centred style={styles.seventh}>
            {name[0]}
          </AppText>
        ))}
      </View>
      {monthGrid(month, weekStart).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((dayKey, column) =>
            dayKey ? (
              <DayCell
                key={column}
                dayKey={dayKey}
                today={today}
                count={drinksOn(days, dayKey).length}
                onOpen={onOpen}
              />
            ) : (
              <View key={column} style={styles.seventh} />
            ),
          )}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  names: { paddingVertical: space[4] },
  seventh: { width: SEVENTH },
});
