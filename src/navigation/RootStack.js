// The stack: the first-run screens until Setup is saved, and the journal after.
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { DayScreen } from '../screens/days/DayScreen';
import { RatesScreen } from '../screens/settings/RatesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SetupScreen } from '../screens/settings/SetupScreen';
import { AgeGateScreen } from '../screens/welcome/AgeGateScreen';
import { FirstSetupScreen } from '../screens/welcome/FirstSetupScreen';
import { useJournalStore } from '../store/hooks';
import { isSetUp } from '../store/journalChanges';
import { usePalette } from '../theme/PaletteProvider';
import { BottomTabs } from './BottomTabs';

const Stack = createNativeStackNavigator();

// A browser's tab and history then show the app's name and no more.
const KEEP_TITLE = { enabled: false };

// From iOS 26 a swipe anywhere goes back, which would take the one that closes a drink's row.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootStack() {
  const hasSetup = useJournalStore((state) => isSetUp(state.journal));
  const { scheme, background } = usePalette();
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background },
  };

  return (
    <NavigationContainer theme={theme} documentTitle={KEEP_TITLE}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {hasSetup ? (
          <>
            <Stack.Screen name="Tabs" component={BottomTabs} />
            <Stack.Screen name="Day" getComponent={() => DayScreen} />
            <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
            <Stack.Screen name="Setup" getComponent={() => SetupScreen} />
            <Stack.Screen name="Rates" getComponent={() => RatesScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="AgeGate" getComponent={() => AgeGateScreen} />
            <Stack.Screen name="FirstSetup" getComponent={() => FirstSetupScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
