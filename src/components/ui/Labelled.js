// A control with its label above, and beneath it a line for its error or its hint.
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../lib/useAnnouncement';
import { space } from '../../theme/metrics';
import { AppText } from './AppText';

export function Labelled({ label, hint, error, children }) {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.field}>
      <AppText aria-hidden kind="section" ink="faintInk">
        {label}
      </AppText>
      {children}
      <AppText
        aria-live="polite"
        kind={error ? 'small' : 'note'}
        ink={error ? 'ink' : 'faintInk'}
        style={styles.message}
      >
        {error ?? hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.hair, marginBottom: space.hair },
  // The line is kept when it is empty, so that a form does not jump as it is typed in.
  message: { minHeight: 16 },
});
