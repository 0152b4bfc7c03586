// Sizes the glass so that all of Today shows at once. On a short screen the count sits beside it.
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomClearance } from '../ui/useBottomClearance';

// The height of everything else on Today, with the count above the glass and beside it.
const REST = { stacked: 420, compact: 300 };
const LEAST_STACKED_GLASS = 190;

export function useTodayLayout() {
  const { width, height } = useWindowDimensions();
  const room = height - useSafeAreaInsets().top - useBottomClearance();
  const isCompact = room - REST.stacked < LEAST_STACKED_GLASS;
  const glassSize = isCompact
    ? Math.max(120, Math.min(room - REST.compact, width / 2, 220))
    : Math.min(room - REST.stacked - 16, 270);
  return { isCompact, glassSize: Math.round(glassSize) };
}
