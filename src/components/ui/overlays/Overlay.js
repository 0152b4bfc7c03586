// Hands its content to the OverlayHost, over a backdrop. The backdrop and the back button both dismiss
// it. The content takes its screen's navigation along, so hooks work in it as they do in the screen.
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { use, useId, useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useBackHandler } from '../../../lib/useBackHandler';
import { paletteStyles } from '../../../theme/PaletteProvider';
import { useDoubleTapGuard } from '../buttons/DoubleTapGuard';
import { TouchBlocker } from '../buttons/TouchBlocker';
import { KeyboardAvoider } from '../layout/KeyboardAvoider';
import { Entrance } from '../motion/Entrance';
import { OverlayContext } from './OverlayHost';

/** `entrance` and `style` are the content's, and `containerStyle` places it on the screen. */
export function Overlay({ entrance, style, containerStyle, onDismiss, children }) {
  const styles = useStyles();
  const { show, hide, isPreloading } = use(OverlayContext);
  const [navigation, route] = [use(NavigationContext), use(NavigationRouteContext)];
  const { admit } = useDoubleTapGuard();
  const id = useId();
  useBackHandler(onDismiss);

  function pressBackdrop(event) {
    if (!admit(event)) return;
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onDismiss();
  }

  const render = (isLeaving) => (
    <View onAccessibilityEscape={onDismiss} style={styles.overlay}>
      <Entrance
        type="fade"
        isLeaving={isLeaving}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      >
        <TouchBlocker testID="backdrop" onResponderRelease={pressBackdrop} />
      </Entrance>
      <KeyboardAvoider style={[styles.container, containerStyle]}>
        <Entrance type={entrance} isLeaving={isLeaving} style={style}>
          <NavigationContext value={navigation}>
            <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
          </NavigationContext>
        </Entrance>
      </KeyboardAvoider>
    </View>
  );

  useLayoutEffect(() => show(id, render));

  useLayoutEffect(() => {
    // A keyboard left open for a field beneath would cover this overlay, as its own would the screen.
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      hide(id);
    };
  }, [hide, id]);

  return isPreloading ? render(false) : null;
}

const useStyles = paletteStyles((palette) => ({
  overlay: { flex: 1, overflow: 'hidden' },
  backdrop: { backgroundColor: palette.backdrop },
  container: { pointerEvents: 'box-none' },
}));
