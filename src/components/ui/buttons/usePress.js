// What every press does before it acts: it ticks, and guards against a double tap. A `repeatable`
// control is one that stays under the finger and means each of its presses, like the glass or an arrow.
import { tick } from '../../../lib/haptics';
import { useDoubleTapGuard } from './DoubleTapGuard';

/** Turns a control's props into those of its Pressable. */
export function usePress({ onPress, repeatable, role = 'button', ...props }) {
  const { admit } = useDoubleTapGuard();
  function press(event) {
    if (props.disabled || !(repeatable || admit(event))) return;
    tick();
    onPress();
  }
  // Left to itself VoiceOver touches the control's centre, where a gesture around it can take the touch.
  return { ...props, role, onPress: press, onAccessibilityTap: press };
}
