// Takes every press that begins on it. Keyboards and screen readers pass it by.
import { StyleSheet, View } from 'react-native';
import { swallowClick } from '../../../lib/swallowClick';

export function TouchBlocker({ onPress, testID, style = StyleSheet.absoluteFill }) {
  return (
    <View
      testID={testID}
      collapsable={false}
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      onTouchEnd={swallowClick}
      style={style}
    />
  );
}
