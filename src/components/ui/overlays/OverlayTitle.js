// The heading of a sheet or a dialog. It takes the focus, which is how a screen reader announces one.
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { takeFocus } from '../../../lib/takeFocus';
import { ENTRANCE_MS } from '../motion/Entrance';
import { AppText } from '../text/AppText';

export function OverlayTitle({ children, ...props }) {
  const title = useRef(null);
  useEffect(() => takeFocus(title.current, ENTRANCE_MS), []);
  return (
    <AppText {...props} ref={title} role="heading" kind="heading" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ title: { outlineStyle: 'solid', outlineWidth: 0 } });
