// Keeps the second tap of a double tap from whatever the first one put under the finger. Every press
// covers the spot where it landed for a moment, so nothing that opens or closes has to remember to.
import { createContext, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchBlocker } from './TouchBlocker';

const GUARD_MS = 400;
const RADIUS = 48;

const GuardContext = createContext({});

export const useDoubleTapGuard = () => use(GuardContext);

function createGuard(setCover) {
  let spot = null;
  let timer;

  function cover(style, around) {
    spot = around;
    setCover(style);
    clearTimeout(timer);
    if (style) timer = setTimeout(() => cover(null), GUARD_MS);
  }

  const coverSpot = (x, y) => cover([styles.spot, { left: x - RADIUS, top: y - RADIUS }], { x, y });

  return {
    /** Says whether a press may act, and covers its spot if so. */
    admit(event) {
      const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
      // Keyboards and screen readers press without a finger.
      if (!x && !y) return true;
      // A busy phone can take the second tap before it has drawn the cover.
      if (spot && Math.hypot(x - spot.x, y - spot.y) <= RADIUS) return false;
      coverSpot(x, y);
      return true;
    },

    coverSpot,

    /** For a press in one of the system's dialogs, which does not say where it landed. */
    coverScreen: () => cover(StyleSheet.absoluteFill),
  };
}

export function DoubleTapGuard({ children }) {
  const [timed, setTimed] = useState(null);
  const [guard] = useState(() => createGuard(setTimed));
  // A cover stays until the finger on it lifts, or a slow second tap would end on what lies beneath.
  const [touched, setTouched] = useState(null);
  const cover = timed ?? touched;

  return (
    <GuardContext value={guard}>
      {children}
      {cover && (
        <View style={[StyleSheet.absoluteFill, styles.window]}>
          <TouchBlocker
            testID="double-tap-guard"
            onResponderGrant={() => setTouched(cover)}
            onResponderRelease={() => setTouched(null)}
            onResponderTerminate={() => setTouched(null)}
            style={[cover, styles.unseen]}
          />
        </View>
      )}
    </GuardContext>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden', pointerEvents: 'box-none' },
  // Android's gestures pass through a view that has no background, and a wholly clear one is none.
  unseen: { backgroundColor: '#80808001' },
  spot: { position: 'absolute', width: 2 * RADIUS, height: 2 * RADIUS, borderRadius: RADIUS },
});
