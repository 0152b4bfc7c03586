// Draws sheets and dialogs over the app, newest on top, with all beneath the top one out of reach.
// A native Modal would hide the error toast, and iOS cannot close two of them at once.
import { createContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isMotionReduced } from '../../../lib/reducedMotion';
import { EXIT_MS } from '../motion/Entrance';

export const OverlayContext = createContext(null);

const coveredIf = (isCovered) => ({ 'aria-hidden': isCovered, inert: isCovered });

const isOpen = (overlay) => !overlay.isLeaving;

/** An overlay is `{ id, render(isLeaving) }`. One that opens cuts short any that are still leaving. */
function createHost(setOverlays) {
  const update = (overlays, id, changes) =>
    overlays.map((each) => (each.id === id ? { ...each, ...changes } : each));
  const removeLeaving = () => setOverlays((overlays) => overlays.filter(isOpen));

  return {
    show: (id, render) =>
      setOverlays((overlays) =>
        overlays.some((each) => each.id === id)
          ? update(overlays, id, { render, isLeaving: false })
          : [...overlays.filter(isOpen), { id, render }],
      ),
    hide(id) {
      setOverlays((overlays) => update(overlays, id, { isLeaving: true }));
      if (isMotionReduced()) removeLeaving();
      else setTimeout(removeLeaving, EXIT_MS);
    },
  };
}

export function OverlayHost({ children }) {
  const [overlays, setOverlays] = useState([]);
  const [host] = useState(() => createHost(setOverlays));
  const top = overlays.findLast(isOpen);

  return (
    <OverlayContext value={host}>
      <View collapsable={false} style={styles.app} {...coveredIf(Boolean(top))}>
        {children}
      </View>
      {overlays.map((overlay) => (
        <View
          key={overlay.id}
          collapsable={false}
          style={[StyleSheet.absoluteFill, overlay.isLeaving && styles.leaving]}
          {...coveredIf(overlay !== top)}
        >
          {overlay.render(overlay.isLeaving)}
        </View>
      ))}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 }, leaving: { pointerEvents: 'none' } });
