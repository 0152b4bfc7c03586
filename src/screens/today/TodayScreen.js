// Today: the count, the glass, the shared chip and the week so far. The parts that a tap changes each
// listen to the store for themselves, so it does not redraw the frame around them.
import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GlassButton } from '../../components/today/GlassButton';
import { NextDrink } from '../../components/today/NextDrink';
import { useTodayLayout } from '../../components/today/useTodayLayout';
import { ScreenFrame } from '../../components/ui/layout/ScreenFrame';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import { PreloadSheet } from '../../components/ui/overlays/PreloadSheet';
import { usualDetails } from '../../journal/drinks/drinks';
import { format } from '../../lib/locale';
import { useActions, useJournalStore } from '../../store/hooks';
import { space } from '../../theme/metrics';
import { PendingUndo } from './PendingUndo';
import { QuickEditor } from './QuickEditor';
import { ThisWeek } from './ThisWeek';
import { TodayChips } from './TodayChips';
import { TodayCount } from './TodayCount';
import { TodayDate } from './TodayDate';
import { TodayGlass } from './TodayGlass';

export function TodayScreen({ navigation }) {
  const today = useJournalStore((state) => state.today);
  const settings = useJournalStore((state) => state.journal.settings);
  const isNextShared = useJournalStore((state) => state.isNextShared);
  const { logDrink } = useActions();
  const { isCompact, largestGlass } = useTodayLayout();
  const [isEditing, setEditing] = useState(false);

  const scroller = useRef(null);
  useScrollToTop(scroller);

  const edit = () => setEditing(true);
  const openDay = (dayKey) => navigation.navigate('Day', { dayKey });
  const next = format.drinkInFull(usualDetails(settings, isNextShared), settings.volumeUnit);
  const header = (
    <TitleBar title="Today" onSettings={() => navigation.navigate('Settings')}>
      <TodayDate onOpenDay={openDay} />
    </TitleBar>
  );
  const count = (
    <TodayCount
      isCompact={isCompact}
      onOpenDay={() => openDay(today)}
      style={isCompact && styles.countBeside}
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
      <ScrollView
        ref={scroller}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {isCompact ? (
          <View style={styles.pair}>
            {count}
            {glass}
          </View>
        ) : (
          <>
            {count}
            {glass}
          </>
        )}
        <NextDrink next={next} onPress={edit} />
        <TodayChips />
        <ThisWeek
          isCompact={isCompact}
          onOpenWeeks={() => navigation.navigate('Days', { showsWeeks: true })}
          onOpenSpent={() => navigation.navigate('Spent', { showsWeek: true })}
          onOpenRates={() => navigation.navigate('Rates')}
        />
      </ScrollView>
      <PendingUndo />
      <PreloadSheet>
        <QuickEditor />
      </PreloadSheet>
      {isEditing && <QuickEditor onClose={() => setEditing(false)} />}
    </ScreenFrame>
  );
}

// Only a child of `content` may grow: on a phone, one nested deeper takes the whole screen's height.
const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space[16] },
  pair: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space[8] },
  countBeside: { flex: 1 },
  glassBeside: { alignSelf: 'stretch' },
  glassBelow: { flexGrow: 1, alignSelf: 'center' },
});
