// A control with its label above, and beneath it a line for its error or its hint.
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme/metrics';
import { AppText } from '../text/AppText';
import { LiveRegion } from '../text/LiveRegion';

export function FieldFrame({ label, hint, error, children }) {
  return (
    <View style={styles.field}>
      <AppText aria-hidden kind="section" color="tertiaryLabel">
        {label}
      </AppText>
      {children}
      <LiveRegion message={error && `${label}: ${error}`} style={styles.message}>
        <AppText kind={error ? 'small' : 'note'} color={error ? 'label' : 'tertiaryLabel'}>
          {error ?? hint}
        </AppText>
      </LiveRegion>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space[4] },
  // The line is kept when it is empty, so that a form does not jump as it is typed in.
  message: { minHeight: 16 },
});
