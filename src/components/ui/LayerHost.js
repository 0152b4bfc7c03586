// Draws sheets and dialogs over the app, newest on top, with all beneath the top one out of reach.
// A native Modal would hide the error toast, and iOS cannot close two of them at once.
import { createContext, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

export const SetLayersContext = createContext(null);

// On the web an exit animation leaves a dead copy of the content in the page.
const EXIT = Platform.OS === 'web' ? undefined : FadeOut.duration(140);

const coveredIf = (isCovered) => ({ 'aria-hidden': isCovered, inert: isCovered });

export function LayerHost({ children }) {
  const [layers, setLayers] = useState(() => new Map());
  return (
    <SetLayersContext value={setLayers}>
      <View collapsable={false} style={styles.app} {...coveredIf(layers.size > 0)}>
        {children}
      </View>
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
    </SetLayersContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
