// A control with its label above, and beneath it a line for its error or its hint.
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme/metrics';
import { AppText } from '../text/AppText';
import { LiveRegion } from '../text/LiveRegion';

/** The line is kept when it is empty, so that a form does not jump as it is typed in. */
export const FIELD_FOOT = 18;

export function FieldFrame({ label, hint, error, children }) {
  return (
    <View>
      <AppText aria-hidden kind="section" color="tertiaryLabel" style={styles.label}>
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
  label: { marginBottom: space[4] },
  message: { minHeight: FIELD_FOOT, paddingTop: 1 },
});
