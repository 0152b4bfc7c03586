// Starts the store, and tells it when the app comes and goes.
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { onOutsideWrite } from '../lib/outsideWrites';

export function useLifecycle({ actions }) {
  useEffect(() => {
    actions.start();
    const appState = AppState.addEventListener('change', (state) =>
      state === 'active' ? actions.enterForeground() : actions.leaveForeground(),
    );
    const stopWatching = onOutsideWrite(actions.read);
    return () => {
      stopWatching();
      appState.remove();
      actions.stop();
    };
  }, [actions]);
}
