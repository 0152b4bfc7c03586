// The three tabs. `getComponent` leaves a screen's code unloaded until it is first opened.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DaysScreen } from '../screens/days/DaysScreen';
import { SpentScreen } from '../screens/spent/SpentScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { FloatingTabBar } from './FloatingTabBar';

const Tab = createBottomTabNavigator();

export function BottomTabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Days" getComponent={() => DaysScreen} />
      <Tab.Screen name="Spent" getComponent={() => SpentScreen} />
    </Tab.Navigator>
  );
}
