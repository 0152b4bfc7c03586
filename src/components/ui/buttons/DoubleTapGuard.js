// Keeps the second tap of a double tap from whatever the first one put under the finger. Every press
// covers the spot where it landed for a moment, so nothing that opens or closes has to remember to.
import { createContext, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchBlocker } from './TouchBlocker';

const GUARD_MS = 400;
const RADIUS = 48;

const GuardContext = createContext(null);

/** Returns a function that takes a press's event, and says whether that press may act. */
export const useDoubleTapGuard = () => use(GuardContext);

function createGuard(cover) {
  let spot = null;
  let timer;
  const moveTo = (next) => cover((spot = next));

  return function admit(event) {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    // Keyboards and screen readers press without a finger.
    if (!x && !y) return true;
    // A busy phone can take the second tap before it has drawn the cover.
    if (spot && Math.hypot(x - spot.x, y - spot.y) <= RADIUS) return false;
    moveTo({ x, y });
    clearTimeout(timer);
    timer = setTimeout(() => moveTo(null), GUARD_MS);
    return true;
  };
}

export function DoubleTapGuard({ children }) {
  const [spot, setSpot] = useState(null);
  const [admit] = useState(() => createGuard(setSpot));
  return (
    <GuardContext value={admit}>
      {children}
      {spot && (
        <View style={[StyleSheet.absoluteFill, styles.window]}>
          <TouchBlocker
            testID="double-tap-guard"
            style={[styles.spot, { left: spot.x - RADIUS, top: spot.y - RADIUS }]}
          />
        </View>
      )}
    </GuardContext>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden', pointerEvents: 'box-none' },
  spot: { position: 'absolute', width: 2 * RADIUS, height: 2 * RADIUS, borderRadius: RADIUS },
});
