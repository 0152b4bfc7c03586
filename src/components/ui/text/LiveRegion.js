// Has a screen reader speak `message` when it changes, and again for each new `messageId`.
// A phone is told outright: iOS has no live regions, and Android loses one on a Text or on a view that
// it flattens away. A browser reads the children.
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

export function LiveRegion({ message, messageId = message, ...props }) {
  const spokenId = useRef(messageId);
  useEffect(() => {
    if (message && messageId !== spokenId.current) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    spokenId.current = messageId;
  }, [message, messageId]);

  return <View {...props} aria-live={Platform.select({ web: 'polite' })} />;
}
