// The providers, and the one store that is wired to the phone.
import { randomUUID } from 'expo-crypto';
import { hide } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DoubleTapGuard } from './src/components/ui/buttons/DoubleTapGuard';
import { ErrorFallback } from './src/components/ui/layout/ErrorFallback';
import { OverlayHost } from './src/components/ui/overlays/OverlayHost';
import { clock } from './src/lib/clock';
import { files } from './src/lib/files';
import { reportError } from './src/lib/reportError';
import { spareFile } from './src/lib/spareFile';
import { storage } from './src/lib/storage';
import { SplashGate } from './src/navigation/SplashGate';
import { AppToast } from './src/screens/AppToast';
import { createJournalStore } from './src/store/createJournalStore';
import { StoreContext } from './src/store/hooks';
import { useLifecycle } from './src/store/useLifecycle';
import { PaletteProvider } from './src/theme/PaletteProvider';

export default function App() {
  const [store] = useState(() =>
    createJournalStore({ storage, spareFile, files, clock, newId: randomUUID, reportError }),
  );
  useLifecycle(store);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaletteProvider>
          <StoreContext value={store}>
            <StatusBar style="auto" />
            <DoubleTapGuard>
              <ErrorBoundary FallbackComponent={ErrorFallback} onError={hide}>
                <OverlayHost>
                  <SplashGate />
                </OverlayHost>
              </ErrorBoundary>
              <AppToast />
            </DoubleTapGuard>
          </StoreContext>
        </PaletteProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
