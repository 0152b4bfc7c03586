// The glass, which is full once today has a drink and pours afresh for each tap.
import { useDeferredValue } from 'react';
import { PintGlass } from '../../components/glass/PintGlass';
import { drinksOn } from '../../journal/drinks/dayIndex';
import { useJournalStore } from '../../store/hooks';
import { useJustLogged } from './useJustLogged';

const hasDrinksToday = ({ journal, today }) => drinksOn(journal.days, today).length > 0;

export function TodayGlass() {
  // Deferred like the pour, or the first drink would show a full glass before it.
  const isFull = useDeferredValue(useJournalStore(hasDrinksToday));
  const pourId = useJustLogged()?.drinkId;
  return <PintGlass isFull={isFull} pourId={pourId} height="74%" ground="coaster" />;
}
