// The floating, frosted tab bar.
import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { Glyph } from '../components/ui/Glyph';
import { Touch } from '../components/ui/Touch';
import { DOCK_HEIGHT, useDockOffset } from '../components/ui/useBottomClearance';
import { COLUMN, corner, floating, space } from '../theme/metrics';
import { paletteStyles, usePalette } from '../theme/PaletteProvider';

const ICONS = { Today: 'beer', Days: 'calendar', Spent: 'wallet' };

// Android can only blur by redrawing the screen behind, which would slow every tap.
const IS_FROSTED = Platform.OS !== 'android';

export function Dock({ state, navigation }) {
  const styles = useStyles();
  const { scheme } = usePalette();
  const bottom = useDockOffset();
  return (
    <View style={[styles.place, { bottom }]}>
      <View style={styles.dock}>
        {IS_FROSTED && (
          <BlurView tint={scheme} intensity={40} style={[StyleSheet.absoluteFill, styles.blur]} />
        )}
        <View role="tablist" style={styles.tabs}>
          {state.routes.map(({ key, name }, index) => {
            const isCurrent = index === state.index;
            const ink = isCurrent ? 'brandInk' : 'faintInk';
            return (
              <Touch
                key={key}
                testID={`tab-${name.toLowerCase()}`}
                role="tab"
                aria-selected={isCurrent}
                onPress={() => navigation.navigate(name)}
                style={styles.tab}
              >
                <Glyph
                  name={isCurrent ? ICONS[name] : `${ICONS[name]}-outline`}
                  size={22}
                  ink={ink}
                />
                <AppText kind="tab" ink={ink} maxFontSizeMultiplier={2}>
                  {name}
                </AppText>
              </Touch>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  place: { position: 'absolute', left: space.snug, right: space.snug, pointerEvents: 'box-none' },
  dock: { ...COLUMN, ...floating(palette), height: DOCK_HEIGHT, borderRadius: corner.round },
  blur: { overflow: 'hidden', borderRadius: DOCK_HEIGHT / 2 },
  tabs: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: IS_FROSTED ? palette.frost : palette.card,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
