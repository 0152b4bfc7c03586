// The top of a screen: its title, with a way back or a way into Settings.
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { AppText } from './AppText';
import { GlyphButton } from './GlyphButton';

export function TitleBar({ title, subtitle, onBack, onSettings }) {
  return (
    <View style={styles.bar}>
      {onBack && (
        <GlyphButton
          testID="back"
          icon="chevron-back"
          label="Back"
          onPress={onBack}
          style={styles.back}
        />
      )}
      <View style={styles.words}>
        <AppText role="heading" kind={onBack ? 'heading' : 'title'} maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        {subtitle && (
          <AppText kind="note" ink="faintInk">
            {subtitle}
          </AppText>
        )}
      </View>
      {onSettings && (
        <GlyphButton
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
    paddingHorizontal: space.base,
    paddingVertical: space.tight,
  },
  words: { flex: 1 },
  back: { marginLeft: -space.snug },
  settings: { marginRight: -space.tight },
});
