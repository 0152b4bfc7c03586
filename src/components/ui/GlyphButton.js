// A button that is only an icon.
import { StyleSheet } from 'react-native';
import { TARGET } from '../../theme/metrics';
import { Glyph } from './Glyph';
import { Touch } from './Touch';

export function GlyphButton({ icon, label, disabled, style, ...props }) {
  return (
    <Touch
      {...props}
      aria-label={label}
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled, style]}
    >
      <Glyph name={icon} size={24} ink="ink" />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.3 },
});
