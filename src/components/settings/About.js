// The app's version and its privacy statement, which the stores require within the app.
import { StyleSheet, View } from 'react-native';
import config from '../../../app.json';
import { space } from '../../theme/metrics';
import { AppText } from '../ui/text/AppText';

const PRIVACY =
  'Your journal is kept only on this phone, until you delete it. The app has no account, collects ' +
  'nothing and sends nothing: a copy leaves only when you export one. To hide it from someone who ' +
  "borrows your phone, use the phone's own app lock.";

export function About() {
  return (
    <View testID="about" style={styles.about}>
      <AppText role="heading" aria-level={2} kind="section" color="tertiaryLabel">
        Privacy
      </AppText>
      <AppText kind="note" color="secondaryLabel">
        {PRIVACY}
      </AppText>
      <AppText kind="note" color="tertiaryLabel" centred style={styles.version}>
        {`${config.expo.name} ${config.expo.version}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  about: { gap: space[8], paddingHorizontal: space[4] },
  version: { marginTop: space[8] },
});
