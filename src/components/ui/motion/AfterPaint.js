// Mounts what is out of sight at first once the rest of its screen has painted. React renders it in
// slices that give way to a touch.
import { useDeferredValue } from 'react';

export function AfterPaint({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
