// Shows a `{ id, kind, text }` notice at the top of the screen, without taking any press.
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../lib/useAnnouncement';
import { COLUMN, corner, floating, space } from '../../theme/metrics';
import { paletteStyles } from '../../theme/PaletteProvider';
import { AppText } from './AppText';
import { Arriving } from './Arriving';
import { Glyph } from './Glyph';

const ICONS = { error: 'alert-circle-outline', info: 'information-circle-outline' };

export function NoticeToast({ notice }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  useAnnouncement(notice?.text, notice?.id);

  return (
    <View aria-live="assertive" style={[styles.slot, { top }]}>
      {notice && (
        <Arriving
          key={notice.id}
          by="dropping"
          testID={`${notice.kind}-toast`}
          style={styles.toast}
        >
          <Glyph name={ICONS[notice.kind]} ink="page" />
          <AppText kind="small" ink="page" style={styles.text}>
            {notice.text}
          </AppText>
        </Arriving>
      )}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  slot: { position: 'absolute', left: 0, right: 0, padding: space.tight, pointerEvents: 'none' },
  toast: {
    ...COLUMN,
    ...floating(palette),
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    padding: space.snug,
    borderRadius: corner.medium,
    backgroundColor: palette.ink,
  },
  text: { flex: 1 },
}));
