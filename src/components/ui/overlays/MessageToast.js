// Shows a `{ id, kind, text }` toast at the top of the screen, without taking any press.
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../../lib/useAnnouncement';
import { COLUMN, dropShadow, radii, space } from '../../../theme/metrics';
import { paletteStyles } from '../../../theme/PaletteProvider';
import { Entrance } from '../motion/Entrance';
import { AppIcon } from '../text/AppIcon';
import { AppText } from '../text/AppText';

const ICONS = { error: 'alert-circle-outline', info: 'information-circle-outline' };

export function MessageToast({ toast }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  useAnnouncement(toast?.text, toast?.id);

  return (
    <View aria-live="assertive" style={[styles.slot, { top }]}>
      {toast && (
        <Entrance key={toast.id} by="dropping" testID={`${toast.kind}-toast`} style={styles.toast}>
          <AppIcon name={ICONS[toast.kind]} color="background" />
          <AppText kind="small" color="background" style={styles.text}>
            {toast.text}
          </AppText>
        </Entrance>
      )}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  slot: { position: 'absolute', left: 0, right: 0, padding: space[8], pointerEvents: 'none' },
  toast: {
    ...COLUMN,
    ...dropShadow(palette),
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[8],
    padding: space[12],
    borderRadius: radii.medium,
    backgroundColor: palette.label,
  },
  text: { flex: 1 },
}));
