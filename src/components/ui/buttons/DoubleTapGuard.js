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

  return {
    /** Says whether a press may act. */
    admit(event) {
      const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
      // Keyboards and screen readers press without a finger.
      if (!x && !y) return true;
      // A busy phone can take the second tap before it has drawn the cover.
      if (spot && Math.hypot(x - spot.x, y - spot.y) <= RADIUS) return false;
      cover([styles.spot, { left: x - RADIUS, top: y - RADIUS }], { x, y });
      return true;
    },

    /** For a press in one of the system's dialogs, which does not say where it landed. */
    coverScreen: () => cover(StyleSheet.absoluteFill),
  };
}

export function DoubleTapGuard({ children }) {
  const [cover, setCover] = useState(null);
  const [guard] = useState(() => createGuard(setCover));
  return (
    <GuardContext value={guard}>
      {children}
      {cover && (
        <View style={[StyleSheet.absoluteFill, styles.window]}>
          <TouchBlocker testID="double-tap-guard" style={cover} />
        </View>
      )}
    </GuardContext>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden', pointerEvents: 'box-none' },
  spot: { position: 'absolute', width: 2 * RADIUS, height: 2 * RADIUS, borderRadius: RADIUS },
});
