// Today: the count, the glass, the free chip and the week so far. The parts that a tap changes each
// listen to the store for themselves, so it does not redraw the frame around them.
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FreeChip } from '../../components/forms/FreeChip';
import { GlassButton } from '../../components/today/GlassButton';
import { NextDrink } from '../../components/today/NextDrink';
import { useTodayLayout } from '../../components/today/useTodayLayout';
import { ScreenFrame } from '../../components/ui/layout/ScreenFrame';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import { usualDetails } from '../../journal/drinks/drinks';
import { dayLabel } from '../../journal/time/dateLabels';
import { format } from '../../lib/locale';
import { useActions, useJournalStore } from '../../store/hooks';
import { space } from '../../theme/metrics';
import { PendingUndo } from './PendingUndo';
import { QuickEditor } from './QuickEditor';
import { ThisWeek } from './ThisWeek';
import { TodayCount } from './TodayCount';
import { TodayGlass } from './TodayGlass';

export function TodayScreen({ navigation }) {
  const today = useJournalStore((state) => state.today);
  const settings = useJournalStore((state) => state.journal.settings);
  const isNextFree = useJournalStore((state) => state.isNextFree);
  const { logDrink, toggleFree } = useActions();
  const { isCompact, largestGlass } = useTodayLayout();
  const [isEditing, setEditing] = useState(false);

  const edit = () => setEditing(true);
  const next = format.drink(usualDetails(settings, isNextFree), settings.volumeUnit);
  const header = (
    <TitleBar
      title="Today"
      subtitle={dayLabel(today, today)}
      onSettings={() => navigation.navigate('Settings')}
    />
  );
  const glass = (
    <GlassButton
      largest={largestGlass}
      next={next}
      onLog={logDrink}
      onLongPress={edit}
      style={isCompact ? styles.glassBeside : styles.glassBelow}
    >
      <TodayGlass />
    </GlassButton>
  );

  return (
    <ScreenFrame header={header}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {isCompact ? (
          <View style={styles.pair}>
            <TodayCount style={styles.countBeside} />
            {glass}
          </View>
        ) : (
          <>
            <TodayCount />
            {glass}
          </>
        )}
        <View style={[styles.choices, !isCompact && styles.roomy]}>
          <NextDrink next={next} onPress={edit} />
          <FreeChip testID="free-chip" isOn={isNextFree} onPress={toggleFree} />
        </View>
        <ThisWeek isCompact={isCompact} onOpenRates={() => navigation.navigate('Rates')} />
      </ScrollView>
      <PendingUndo />
      {isEditing && <QuickEditor shared={isNextFree} onClose={() => setEditing(false)} />}
    </ScreenFrame>
  );
}

// Only a child of `content` may grow: on a phone, one nested deeper takes the whole screen's height.
const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space[16], paddingBottom: space[8] },
  pair: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space[8] },
  countBeside: { flex: 1 },
  glassBeside: { alignSelf: 'stretch' },
  glassBelow: { flexGrow: 1, alignSelf: 'center', marginTop: space[8] },
  choices: { alignItems: 'center', marginBottom: space[8] },
  roomy: { marginBottom: space[16] },
});
