// Draws sheets and dialogs over the app, newest on top, with all beneath the top one out of reach.
// A native Modal would hide the error toast, and iOS cannot close two of them at once.
import { createContext, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { TouchBlocker } from './TouchBlocker';

export const OverlayContext = createContext(null);

// On the web an exit animation leaves a dead copy of the content in the page.
const EXIT = Platform.OS === 'web' ? undefined : FadeOut.duration(140);

const DOUBLE_TAP_MS = 350;

const coveredIf = (isCovered) => ({ 'aria-hidden': isCovered, inert: isCovered });

export function OverlayHost({ children }) {
  const [layers, setLayers] = useState(() => new Map());
  const [isGuarded, setGuarded] = useState(false);

  const [host] = useState(() => ({
    show: (id, content) => setLayers((shown) => new Map(shown).set(id, content)),
    hide(id) {
      setLayers((shown) => new Map([...shown].filter(([key]) => key !== id)));
      // A keyboard lifts a sheet's buttons over the glass, where a double tap would log a drink.
      if (!Keyboard.isVisible()) return;
      setGuarded(true);
      setTimeout(() => setGuarded(false), DOUBLE_TAP_MS);
    },
  }));

  return (
    <OverlayContext value={host}>
      <View collapsable={false} style={styles.app} {...coveredIf(layers.size > 0)}>
        {children}
      </View>
      {isGuarded && <TouchBlocker testID="double-tap-guard" />}
      {[...layers].map(([id, content], index) => (
        <Animated.View
          key={id}
          exiting={EXIT}
          collapsable={false}
          style={StyleSheet.absoluteFill}
          {...coveredIf(index < layers.size - 1)}
        >
          {content}
        </Animated.View>
      ))}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
