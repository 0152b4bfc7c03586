// Lies over its parent and takes every press that begins on it. Keyboards and screen readers pass it by.
import { StyleSheet, View } from 'react-native';

export function Cover({ onPress }) {
  function release(event) {
    // A browser follows a touch with a click, which would land on whatever this press uncovers.
    event.preventDefault();
    onPress();
  }
  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderRelease={release}
      style={StyleSheet.absoluteFill}
    />
  );
}
