// The journal and today's date, for a screen. One that is out of sight stops listening, so that a tap
// on Today never pays for the calendar or the chart, and catches up when it is shown again.
import { useIsFocused } from '@react-navigation/native';
import { use, useSyncExternalStore } from 'react';
import { StoreContext } from '../store/context';

const ignoreChanges = () => () => {};

export function useJournal() {
  const store = use(StoreContext);
  const subscribe = useIsFocused() ? store.subscribe : ignoreChanges;
  return {
    journal: useSyncExternalStore(subscribe, () => store.getState().journal),
    today: useSyncExternalStore(subscribe, () => store.getState().today),
  };
}
