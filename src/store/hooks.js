// How screens reach the store.
import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useState, useSyncExternalStore } from 'react';

export const StoreContext = createContext(null);

export const useActions = () => use(StoreContext).actions;

/**
 * A part of the state, anywhere in the app. A screen that is out of sight waits until it is shown
 * again, so that a tap on Today never pays for redrawing the calendar or the chart.
 */
export function useJournalStore(selector) {
  const store = use(StoreContext);
  const screen = use(NavigationContext);

  function subscribe(notify) {
    if (!screen) return store.subscribe(notify);
    const subscriptions = [
      store.subscribe(() => screen.isFocused() && notify()),
      screen.addListener('focus', notify),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}

export const useJournal = () => ({
  journal: useJournalStore((state) => state.journal),
  today: useJournalStore((state) => state.today),
});

/** For a sheet that changes the journal. Its own change then neither redraws it nor shifts what it offers. */
export function useJournalAsOpened() {
  const [{ journal, today }] = useState(use(StoreContext).getState);
  return { journal, today };
}
