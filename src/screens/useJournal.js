// What a screen reads of the store. One that is out of sight stops listening, so that a tap on Today
// never pays for the calendar or the chart, and catches up when it is shown again.
import { useIsFocused } from '@react-navigation/native';
import { use, useSyncExternalStore } from 'react';
import { StoreContext } from '../store/hooks';

const ignoreChanges = () => () => {};

export function useShownValue(selector) {
  const store = use(StoreContext);
  const subscribe = useIsFocused() ? store.subscribe : ignoreChanges;
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}

export function useJournal() {
  return {
    journal: useShownValue((state) => state.journal),
    today: useShownValue((state) => state.today),
  };
}
