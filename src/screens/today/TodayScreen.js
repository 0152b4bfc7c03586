// Today: the count, the glass, the shared chip and the week so far. The parts that a tap changes each
// listen to the store for themselves, so it does not redraw the frame around them.
import { useScrollToTop } from '@react-navigation/native';
import { useDeferredValue, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PintGlass } from '../../components/glass/PintGlass';
import { GlassButton } from '../../components/today/GlassButton';
import { NextDrink } from '../../components/today/NextDrink';
import { ScreenFrame } from '../../components/ui/layout/ScreenFrame';
import { TitleBar } from '../../components/ui/layout/TitleBar';
import { useBottomInset } from '../../components/ui/layout/useBottomInset';
import { PreloadSheet } from '../../components/ui/overlays/PreloadSheet';
import { useLargeText } from '../../components/ui/text/useLargeText';
import { drinksOn } from '../../journal/drinks/dayIndex';
import { usualDetails } from '../../journal/drinks/drinks';
import { format } from '../../lib/locale';
import { useActions, useJournalStore } from '../../store/hooks';
import { space } from '../../theme/metrics';
import { PendingUndo } from './PendingUndo';
import { QuickEditor } from './QuickEditor';
import { TodayChips } from './TodayChips';
import { TodayDate } from './TodayDate';
import { ThisWeek, TodayCount } from './TodayFigures';
import { useJustLogged } from './useJustLogged';

// Enough for the count above a glass of 160, and for all that is beneath them.
const STACKED_HEIGHT = 660;

/**
 * The glass takes whatever height the rest leaves, up to `largestGlass`. Where that would be too
 * little, the count sits beside it, unless large text needs the width.
 */
function useTodayLayout() {
  const { width, height } = useWindowDimensions();
  const isShort = height - useSafeAreaInsets().top - useBottomInset() < STACKED_HEIGHT;
  const isCompact = !useLargeText() && isShort;
  const widest = (width - 2 * space[16]) / (isCompact ? 2 : 1);
  return { isCompact, largestGlass: Math.min(widest, isCompact ? 220 : 300) };
}

const hasDrinksToday = ({ journal, today }) => drinksOn(journal.days, today).length > 0;

function TodayGlass() {
  // Deferred like the pour, or the first drink would show a full glass before it.
  const isFull = useDeferredValue(useJournalStore(hasDrinksToday));
  const pourId = useJustLogged()?.drinkId;
  return <PintGlass isFull={isFull} pourId={pourId} height="74%" ground="coaster" />;
}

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
