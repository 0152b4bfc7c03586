// The glass takes whatever height the rest of Today leaves, up to `largestGlass`. Where that would be
// too little, the count sits beside it, unless large text needs the width.
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme/metrics';
import { useBottomInset } from '../ui/layout/useBottomInset';
import { useLargeText } from '../ui/text/useLargeText';

// Enough for the count above a glass of 160, and for all that is beneath them.
const STACKED_HEIGHT = 660;

export function useTodayLayout() {
  const { width, height } = useWindowDimensions();
  const isShort = height - useSafeAreaInsets().top - useBottomInset() < STACKED_HEIGHT;
  const isCompact = !useLargeText() && isShort;
  const widest = (width - 2 * space[16]) / (isCompact ? 2 : 1);
  return { isCompact, largestGlass: Math.min(widest, isCompact ? 220 : 300) };
}
