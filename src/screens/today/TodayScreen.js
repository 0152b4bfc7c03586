// Today: the count, the glass, the free chip and the week so far.
import { useCallback, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FreeChip } from '../../components/forms/FreeChip';
import { usePour } from '../../components/glass/usePour';
import { DayTally } from '../../components/today/DayTally';
import { GlassButton } from '../../components/today/GlassButton';
import { NextDrink } from '../../components/today/NextDrink';
import { useTodayLayout } from '../../components/today/useTodayLayout';
import { WeekTiles } from '../../components/today/WeekTiles';
import { Page } from '../../components/ui/Page';
import { TitleBar } from '../../components/ui/TitleBar';
import { addDays } from '../../journal/calendar';
import { dayLabel } from '../../journal/dateLabels';
import { drinksOn } from '../../journal/dayIndex';
import { usualDetails } from '../../journal/drinks';
import { weekFigures } from '../../journal/week';
import { format } from '../../lib/locale';
import { useActions, useStoreValue } from '../../store/context';
import { space } from '../../theme/metrics';
import { useJournal } from '../useJournal';
import { PendingUndo } from './PendingUndo';
import { QuickEditor } from './QuickEditor';

export function TodayScreen({ navigation }) {
  const { journal, today } = useJournal();
  const { days, settings } = journal;
  const isNextFree = useStoreValue((state) => state.isNextFree);
  const isSmallHours = useStoreValue((state) => state.isSmallHours);
  const { logDrink, toggleFree } = useActions();
  const { isCompact, glassSize } = useTodayLayout();

  const [isEditing, setEditing] = useState(false);
  const edit = useCallback(() => setEditing(true), []);

  const drinks = drinksOn(days, today);
  const level = usePour(drinks.length);
  const next = format.drink(usualDetails(settings, isNextFree), settings.volumeUnit);

  const header = useMemo(
    () => (
      <TitleBar
        title="Today"
        subtitle={dayLabel(today, today)}
        onSettings={() => navigation.navigate('Settings')}
      />
    ),
    [navigation, today],
  );

  return (
    <Page header={header}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.bar}>
          <View style={[styles.pour, isCompact && styles.beside]}>
            <DayTally
              count={drinks.length}
              measure={format.measure(drinks, settings)}
              yesterday={isSmallHours ? drinksOn(days, addDays(today, -1)).length : 0}
              style={isCompact && styles.tallyBeside}
            />
            <GlassButton
              size={glassSize}
              level={level}
              next={next}
              onLog={logDrink}
              onHold={edit}
            />
          </View>
          <NextDrink next={next} onPress={edit} />
          <FreeChip testID="free-chip" isOn={isNextFree} onPress={toggleFree} />
        </View>
        <WeekTiles
          week={weekFigures(journal, today)}
          intention={settings.weeklyIntention}
          isCompact={isCompact}
          onOpenRates={() => navigation.navigate('Rates')}
        />
      </ScrollView>
      <PendingUndo unit={settings.volumeUnit} />
      {isEditing && (
        <QuickEditor journal={journal} shared={isNextFree} onClose={() => setEditing(false)} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: space.tight,
    paddingHorizontal: space.base,
    paddingBottom: space.tight,
  },
  bar: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  pour: { alignItems: 'center', gap: space.tight },
  beside: { flexDirection: 'row', alignSelf: 'stretch' },
  tallyBeside: { flex: 1 },
});
