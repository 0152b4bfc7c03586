// An Ionicon. It is decoration: the control around it carries the label.
import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { usePalette } from '../../theme/PaletteProvider';

export const GLYPH_FACE = Ionicons.font;

export const Glyph = memo(function Glyph({ name, size = 20, ink = 'softInk' }) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[ink]} />;
});
