// Today: the count, the glass, the free chip and the week so far. The parts that a tap changes each
// listen to the store for themselves, so it does not redraw the frame around them.
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FreeChip } from '../../components/forms/FreeChip';
import { GlassButton } from '../../components/today/GlassButton';
import { NextDrink } from '../../components/today/NextDrink';
import { useTodayLayout } from '../../components/today/useTodayLayout';
import { Page } from '../../components/ui/Page';
import { TitleBar } from '../../components/ui/TitleBar';
import { dayLabel } from '../../journal/dateLabels';
import { usualDetails } from '../../journal/drinks';
import { format } from '../../lib/locale';
import { useActions } from '../../store/context';
import { space } from '../../theme/metrics';
import { useShownValue } from '../useJournal';
import { PendingUndo } from './PendingUndo';
import { QuickEditor } from './QuickEditor';
import { ThisWeek } from './ThisWeek';
import { TodayCount } from './TodayCount';
import { TodayGlass } from './TodayGlass';

export function TodayScreen({ navigation }) {
  const today = useShownValue((state) => state.today);
  const settings = useShownValue((state) => state.journal.settings);
  const isNextFree = useShownValue((state) => state.isNextFree);
  const { logDrink, toggleFree } = useActions();
  const { isCompact, glassSize } = useTodayLayout();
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

  return (
    <Page header={header}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.bar}>
          <View style={[styles.pour, isCompact && styles.beside]}>
            <TodayCount style={isCompact && styles.tallyBeside} />
            <GlassButton size={glassSize} next={next} onLog={logDrink} onHold={edit}>
              <TodayGlass height={Math.round(glassSize * 0.74)} />
            </GlassButton>
          </View>
          <NextDrink next={next} onPress={edit} />
          <FreeChip testID="free-chip" isOn={isNextFree} onPress={toggleFree} />
        </View>
        <ThisWeek isCompact={isCompact} onOpenRates={() => navigation.navigate('Rates')} />
      </ScrollView>
      <PendingUndo />
      {isEditing && <QuickEditor shared={isNextFree} onClose={() => setEditing(false)} />}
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
