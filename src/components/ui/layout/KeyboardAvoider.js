// Shrinks to the room above the keyboard. Android needs the padding too: drawing edge to edge, it no
// longer resizes the window.
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

export function KeyboardAvoider({ style, children }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, style]}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
