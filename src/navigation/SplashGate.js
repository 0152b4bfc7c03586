// Holds the splash until the fonts and the journal are in, then shows the app or why it cannot.
import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ReadFailureScreen } from '../screens/welcome/ReadFailureScreen';
import { useJournalStore } from '../store/hooks';
import { FONTS } from '../theme/typography';
import { RootStack } from './RootStack';

export function SplashGate() {
  const [hasFonts, fontError] = useFonts(FONTS);
  const hasJournal = useJournalStore((state) => state.journal !== null);
  const readFailure = useJournalStore((state) => state.readFailure);

  // The system's font is no reason to keep anyone from their journal.
  const isReady = Boolean((hasFonts || fontError) && (hasJournal || readFailure));
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  if (!isReady) return null;
  return hasJournal ? <RootStack /> : <ReadFailureScreen {...readFailure} />;
}
