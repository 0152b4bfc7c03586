// Mounts what is out of sight at first once the rest of its screen has painted.
import { useHasPainted } from './useHasPainted';

export function AfterPaint({ children }) {
  return useHasPainted() ? children : null;
}
