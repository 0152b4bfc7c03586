// The top of a screen: its title, with a way back or a way into Settings.
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme/metrics';
import { IconButton } from '../buttons/IconButton';
import { useToastHeight } from '../overlays/ToastHost';
import { AppText } from '../text/AppText';

export function TitleBar({ title, subtitle, onBack, onSettings, children }) {
  const isUnderToast = useToastHeight() > 0;
  return (
    <View style={styles.bar}>
      {onBack && (
        <IconButton
          testID="back"
          icon="chevron-back"
          label="Back"
          onPress={onBack}
          style={styles.back}
        />
      )}
      <View style={[styles.words, isUnderToast && styles.hidden]}>
        <AppText role="heading" kind={onBack ? 'heading' : 'title'} maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        {subtitle && (
          <AppText kind="note" color="tertiaryLabel">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {onSettings && (
        <IconButton
          testID="open-settings"
          icon="settings-outline"
          label="Settings"
          onPress={onSettings}
          style={styles.settings}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space[16],
    paddingVertical: space[8],
  },
  words: { flex: 1 },
  hidden: { opacity: 0 },
  back: { marginLeft: -space[12] },
  settings: { marginRight: -space[8] },
});
