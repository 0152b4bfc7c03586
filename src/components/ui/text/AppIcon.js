// An Ionicon. It is decoration: the control around it carries the label.
import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette } from '../../../theme/PaletteProvider';

export function AppIcon({ name, size = 20, color = 'secondaryLabel' }) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}
