// Speaks a message on iOS, which has no live regions. Android and browsers use `aria-live`.
import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** A new `occasion` has the same words spoken again. */
export function useAnnouncement(message, occasion) {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message, occasion]);
}
