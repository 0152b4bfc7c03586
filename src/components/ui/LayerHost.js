// Draws sheets and dialogs over the app, newest on top, with all beneath the top one out of reach.
// A native Modal would hide the error toast, and iOS cannot close two of them at once.
import { createContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const SetLayersContext = createContext(null);

const coveredIf = (isCovered) => ({ 'aria-hidden': isCovered, inert: isCovered });

export function LayerHost({ children }) {
  const [layers, setLayers] = useState(() => new Map());
  return (
    <SetLayersContext value={setLayers}>
      <View collapsable={false} style={styles.app} {...coveredIf(layers.size > 0)}>
        {children}
      </View>
      {[...layers].map(([id, content], index) => (
        <View
          key={id}
          collapsable={false}
          style={StyleSheet.absoluteFill}
          {...coveredIf(index < layers.size - 1)}
        >
          {content}
        </View>
      ))}
    </SetLayersContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
