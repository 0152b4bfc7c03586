// A few centred words that stand in for a screen's content, with what can be done about them.
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { AppText } from './AppText';

export function Statement({ picture, title, text, children }) {
  return (
    <>
      <View style={styles.words}>
        {picture}
        <AppText role="heading" kind="heading" centred>
          {title}
        </AppText>
        <AppText ink="softInk" centred>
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
    gap: space.snug,
    paddingVertical: space.wide,
    paddingHorizontal: space.tight,
  },
  actions: { gap: space.tight },
});
