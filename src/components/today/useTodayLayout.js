// The glass takes whatever height the rest of Today leaves, up to `largestGlass`. Where that would be
// too little, the count sits beside it.
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme/metrics';
import { useBottomInset } from '../ui/layout/useBottomInset';

// Enough for the count above a glass of 180, and for all that is beneath them.
const STACKED_HEIGHT = 660;

export function useTodayLayout() {
  const { width, height } = useWindowDimensions();
  const isCompact = height - useSafeAreaInsets().top - useBottomInset() < STACKED_HEIGHT;
  const widest = isCompact ? width / 2 : width - 2 * space[16];
  return { isCompact, largestGlass: Math.min(widest, isCompact ? 220 : 300) };
}
