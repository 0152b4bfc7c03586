// The providers, and the one store that is wired to the phone.
import { randomUUID } from 'expo-crypto';
import { hide } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashNotice } from './src/components/ui/CrashNotice';
import { LayerHost } from './src/components/ui/LayerHost';
import { clock } from './src/lib/clock';
import { files } from './src/lib/files';
import { storage } from './src/lib/storage';
import { Launch } from './src/navigation/Launch';
import { Notices } from './src/screens/Notices';
import { StoreContext } from './src/store/context';
import { createJournalStore } from './src/store/createJournalStore';
import { useLifecycle } from './src/store/useLifecycle';
import { PaletteProvider } from './src/theme/PaletteProvider';

export default function App() {
  const [store] = useState(() => createJournalStore({ storage, clock, newId: randomUUID, files }));
  useLifecycle(store);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaletteProvider>
          <StoreContext value={store}>
            <StatusBar style="auto" />
            <ErrorBoundary FallbackComponent={CrashNotice} onError={hide}>
              <LayerHost>
                <Launch />
              </LayerHost>
            </ErrorBoundary>
            <Notices />
          </StoreContext>
        </PaletteProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
