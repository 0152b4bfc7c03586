// The level of Today's glass: empty with no drinks, else full, and poured afresh for each new one.
// It is never part-way to anything.
import { useEffect, useRef } from 'react';
import { Easing, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

export function usePour(count) {
  const level = useSharedValue(count > 0 ? 1 : 0);
  const poured = useRef(count);

  useEffect(() => {
    if (count > poured.current) {
      const pour = withTiming(1, { duration: 650, easing: Easing.out(Easing.cubic) });
      level.set(withSequence(withTiming(0.1, { duration: 70 }), pour));
    } else if (count === 0) {
      level.set(withTiming(0, { duration: 300 }));
    }
    poured.current = count;
  }, [count, level]);

  return level;
}
