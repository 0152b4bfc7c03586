// The floating, frosted tab bar.
import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View } from 'react-native';
import { PressableScale } from '../components/ui/buttons/PressableScale';
import { TAB_BAR_HEIGHT, useTabBarOffset } from '../components/ui/layout/useBottomInset';
import { AppIcon } from '../components/ui/text/AppIcon';
import { AppText } from '../components/ui/text/AppText';
import { COLUMN, dropShadow, radii, space } from '../theme/metrics';
import { paletteStyles, usePalette } from '../theme/PaletteProvider';

const ICONS = { Today: 'beer', Days: 'calendar', Spent: 'wallet' };

// Android can only blur by redrawing the screen behind, which would slow every tap.
const IS_FROSTED = Platform.OS !== 'android';

export function FloatingTabBar({ state, navigation }) {
  const styles = useStyles();
  const { scheme } = usePalette();
  const bottom = useTabBarOffset();
  return (
    <View style={[styles.place, { bottom }]}>
      <View style={styles.bar}>
        {IS_FROSTED && (
          <BlurView tint={scheme} intensity={40} style={[StyleSheet.absoluteFill, styles.blur]} />
        )}
        <View role="tablist" style={styles.tabs}>
          {state.routes.map(({ key, name }, index) => {
            const isCurrent = index === state.index;
            const color = isCurrent ? 'brandLabel' : 'tertiaryLabel';
            return (
              <PressableScale
                key={key}
                testID={`tab-${name.toLowerCase()}`}
                role="tab"
                aria-selected={isCurrent}
                repeatable
                onPress={() => {
                  // The screen scrolls to its top if it was already showing.
                  navigation.emit({ type: 'tabPress', target: key });
                  if (!isCurrent) navigation.navigate(name);
                }}
                style={styles.tab}
              >
                <AppIcon
                  name={isCurrent ? ICONS[name] : `${ICONS[name]}-outline`}
                  size={22}
                  color={color}
                />
                <AppText kind="tab" color={color} maxFontSizeMultiplier={2}>
                  {name}
                </AppText>
              </PressableScale>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  place: { position: 'absolute', left: space[12], right: space[12], pointerEvents: 'box-none' },
  bar: { ...COLUMN, ...dropShadow(palette), height: TAB_BAR_HEIGHT, borderRadius: radii.round },
  blur: { overflow: 'hidden', borderRadius: TAB_BAR_HEIGHT / 2 },
  tabs: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: IS_FROSTED ? palette.frostedCard : palette.card,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
