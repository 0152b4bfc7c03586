// The foot of a sheet that saves something: Cancel, and the button that the other props describe.
import { View } from 'react-native';
import { radii, space } from '../../../theme/metrics';
import { paletteStyles } from '../../../theme/PaletteProvider';
import { ActionButton } from '../buttons/ActionButton';
import { IconButton } from '../buttons/IconButton';

/** A `deleteButton` of `{ testID, label, onPress }` adds a bin. Nothing answers while it `isBusy`. */
export function SheetButtons({ deleteButton, isBusy, onCancel, ...saveButton }) {
  const styles = useStyles();
  return (
    <View style={styles.buttons}>
      {deleteButton && (
        <IconButton {...deleteButton} icon="trash-outline" disabled={isBusy} style={styles.bin} />
      )}
      <ActionButton
        testID="sheet-cancel"
        label="Cancel"
        kind="secondary"
        isInRow
        disabled={isBusy}
        onPress={onCancel}
        style={styles.cancel}
      />
      <ActionButton {...saveButton} isInRow isBusy={isBusy} style={styles.save} />
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  buttons: { flexDirection: 'row', gap: space[8] },
  bin: { width: 54, height: 'auto', borderRadius: radii.medium, backgroundColor: palette.muted },
  cancel: { width: '32%' },
  save: { flex: 1 },
}));
