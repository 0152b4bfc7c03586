// How much of the bottom of a screen lies under the tab bar or the home indicator.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../../theme/metrics';

export const TAB_BAR_HEIGHT = 60;

export const useTabBarOffset = () => Math.max(useSafeAreaInsets().bottom, space[8]);

export function useBottomInset() {
  const isInTabs = use(BottomTabBarHeightContext) !== undefined;
  return useTabBarOffset() + (isInTabs ? TAB_BAR_HEIGHT : 0);
}
