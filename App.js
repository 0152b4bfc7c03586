// The providers, and the one store that is wired to the phone.
import { randomUUID } from 'expo-crypto';
import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DoubleTapGuard } from './src/components/ui/buttons/DoubleTapGuard';
import { ErrorFallback } from './src/components/ui/layout/ErrorFallback';
import { OverlayHost } from './src/components/ui/overlays/OverlayHost';
import { ToastHost } from './src/components/ui/overlays/ToastHost';
import { clock } from './src/lib/clock';
import { files } from './src/lib/files';
import { onOutsideWrite } from './src/lib/outsideWrites';
// Its answer takes a moment, so it is asked for at once and not on first use.
import './src/lib/reducedMotion';
import { spareFile } from './src/lib/spareFile';
import { storage } from './src/lib/storage';
import { SplashGate } from './src/navigation/SplashGate';
import { createJournalStore } from './src/store/createJournalStore';
import { StoreContext, useActions, useJournalStore } from './src/store/hooks';
import { PaletteProvider } from './src/theme/PaletteProvider';
import { FONTS } from './src/theme/typography';

/** Leaves a trace in development. A release reports to nobody. */
function reportError(error) {
  // eslint-disable-next-line no-console
  if (__DEV__) console.error(error);
}

/** Starts the store, and tells it when the app comes and goes. */
function useLifecycle({ actions }) {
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

function AppToast({ children }) {
  const toast = useJournalStore((state) => state.toast);
  return (
    <ToastHost toast={toast} onDismiss={useActions().dismissToast}>
      {children}
    </ToastHost>
  );
}

export default function App() {
  const [store] = useState(() =>
    createJournalStore({ storage, spareFile, files, clock, newId: randomUUID, reportError }),
  );
  // The fonts and the journal load side by side. The system's font is no reason to keep anyone out.
  const [hasFonts, fontError] = useFonts(FONTS);
  useLifecycle(store);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaletteProvider>
          <StoreContext value={store}>
            <StatusBar style="auto" />
            <DoubleTapGuard>
              <AppToast>
                <ErrorBoundary FallbackComponent={ErrorFallback} onError={hide}>
                  <OverlayHost>
                    <SplashGate isLoadingFonts={!hasFonts && !fontError} />
                  </OverlayHost>
                </ErrorBoundary>
              </AppToast>
            </DoubleTapGuard>
          </StoreContext>
        </PaletteProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
