// How much of the bottom of a screen lies under the tab bar or the home indicator.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme/metrics';

export const DOCK_HEIGHT = 60;

export const useDockOffset = () => Math.max(useSafeAreaInsets().bottom, space.tight);

export function useBottomClearance() {
  const isInTabs = use(BottomTabBarHeightContext) !== undefined;
  return useDockOffset() + (isInTabs ? DOCK_HEIGHT : 0);
}
