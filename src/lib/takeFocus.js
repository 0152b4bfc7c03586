// Moves VoiceOver or TalkBack to a view, and returns the way to call that off. Both pass over a view
// that is not yet on screen, hence the delay.
import { AccessibilityInfo } from 'react-native';

export function takeFocus(view, delay) {
  const timer = setTimeout(() => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'), delay);
  return () => clearTimeout(timer);
}
