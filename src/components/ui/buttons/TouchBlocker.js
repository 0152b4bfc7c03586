// Takes every press that begins on it. Keyboards and screen readers pass it by.
import { StyleSheet, View } from 'react-native';
import { swallowClick } from '../../../lib/swallowClick';

export function TouchBlocker({ style = StyleSheet.absoluteFill, ...props }) {
  return (
    <View
      {...props}
      collapsable={false}
      onStartShouldSetResponder={() => true}
      onTouchEnd={swallowClick}
      style={style}
    />
  );
}
