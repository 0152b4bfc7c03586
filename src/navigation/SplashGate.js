// Holds the splash until the fonts and the journal are in, then shows the app or why it cannot.
import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ReadFailureScreen } from '../screens/welcome/ReadFailureScreen';
import { useJournalStore } from '../store/hooks';
import { RootStack } from './RootStack';

export function SplashGate({ isLoadingFonts }) {
  const hasJournal = useJournalStore((state) => state.journal !== null);
  const readFailure = useJournalStore((state) => state.readFailure);

  const isReady = !isLoadingFonts && Boolean(hasJournal || readFailure);
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  if (!isReady) return null;
  return hasJournal ? <RootStack /> : <ReadFailureScreen {...readFailure} />;
}
