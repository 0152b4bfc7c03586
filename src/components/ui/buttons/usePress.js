// What every press does before it acts: it ticks, and guards against a double tap. A `repeatable`
// control is one that stays under the finger and means each of its presses, like the glass or an arrow.
import { tick } from '../../../lib/haptics';
import { useDoubleTapGuard } from './DoubleTapGuard';

export function usePress(onPress, repeatable) {
  const { admit } = useDoubleTapGuard();
  return (event) => {
    if (!repeatable && !admit(event)) return;
    tick();
    onPress();
  };
}
