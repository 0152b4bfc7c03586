// A control with its label above, and beneath it a line for its error or its hint.
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../lib/useAnnouncement';
import { space } from '../../../theme/metrics';
import { AppText } from '../text/AppText';

export function FieldFrame({ label, hint, error, children }) {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.field}>
      <AppText aria-hidden kind="section" color="tertiaryLabel">
        {label}
      </AppText>
      {children}
      <AppText
        aria-live="polite"
        kind={error ? 'small' : 'note'}
        color={error ? 'label' : 'tertiaryLabel'}
        style={styles.message}
      >
        {error ?? hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space[4], marginBottom: space[4] },
  // The line is kept when it is empty, so that a form does not jump as it is typed in.
  message: { minHeight: 16 },
});
