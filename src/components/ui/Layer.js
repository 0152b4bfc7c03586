// Hands its content to the LayerHost, over a veil. The veil and the back button both dismiss it.
import { use, useId, useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useBackAction } from '../../lib/useBackAction';
import { paletteStyles } from '../../theme/PaletteProvider';
import { Arriving } from './Arriving';
import { Cover } from './Cover';
import { LayersContext } from './LayerHost';

export function Layer({ onDismiss, children }) {
  const styles = useStyles();
  const { show, hide } = use(LayersContext);
  const id = useId();
  useBackAction(onDismiss);

  useLayoutEffect(() => {
    const content = (
      <View onAccessibilityEscape={onDismiss} style={styles.layer}>
        <Arriving by="fading" style={[StyleSheet.absoluteFill, styles.veil]}>
          <Cover onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onDismiss())} />
        </Arriving>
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
  veil: { backgroundColor: palette.veil },
}));
