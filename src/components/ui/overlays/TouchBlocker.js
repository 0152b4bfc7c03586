// Lies over its parent and takes every press that begins on it. Keyboards and screen readers pass it by.
import { StyleSheet, View } from 'react-native';
import { swallowClick } from '../../../lib/swallowClick';

export function TouchBlocker({ onPress, testID }) {
  return (
    <View
      testID={testID}
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => onPress?.()}
      onTouchEnd={swallowClick}
      style={StyleSheet.absoluteFill}
    />
  );
}
