// Hands its content to the OverlayHost, over a veil. The veil and the back button both dismiss it.
import { use, useId, useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useBackHandler } from '../../../lib/useBackHandler';
import { paletteStyles } from '../../../theme/PaletteProvider';
import { Entrance } from '../motion/Entrance';
import { OverlayContext } from './OverlayHost';
import { TouchBlocker } from './TouchBlocker';

export function Overlay({ onDismiss, children }) {
  const styles = useStyles();
  const { show, hide } = use(OverlayContext);
  const id = useId();
  useBackHandler(onDismiss);

  useLayoutEffect(() => {
    const content = (
      <View onAccessibilityEscape={onDismiss} style={styles.layer}>
        <Entrance by="fading" style={[StyleSheet.absoluteFill, styles.veil]}>
          <TouchBlocker onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onDismiss())} />
        </Entrance>
        {children}
      </View>
    );
    show(id, content);
  }, [children, id, onDismiss, show, styles]);

  useLayoutEffect(() => {
    // A keyboard left open for a field beneath would cover this layer.
    Keyboard.dismiss();
    return () => hide(id);
  }, [hide, id]);

  return null;
}

const useStyles = paletteStyles((palette) => ({
  layer: { flex: 1, overflow: 'hidden' },
  veil: { backgroundColor: palette.backdrop },
}));
