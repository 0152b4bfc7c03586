// A few centred words that stand in for a screen's content, with what can be done about them.
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme/metrics';
import { AppText } from '../text/AppText';

export function FullScreenMessage({ picture, title, text, children }) {
  return (
    <>
      <View style={styles.words}>
        {picture}
        <AppText role="heading" kind="heading" centred>
          {title}
        </AppText>
        <AppText color="secondaryLabel" centred>
          {text}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  words: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space[12],
    paddingVertical: space[24],
    paddingHorizontal: space[8],
  },
  actions: { gap: space[8] },
});
