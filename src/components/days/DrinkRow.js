// A drink in a day's list. A press edits it, and a swipe to the left reveals Delete.
import { useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { dotted } from '../../journal/format';
import { wallTime } from '../../journal/stamps';
import { format } from '../../lib/locale';
import { paletteStyles } from '../../theme/PaletteProvider';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';

const ACTIONS = [{ name: 'delete', label: 'Delete' }];

export function DrinkRow({ drink, unit, onEdit, onDelete }) {
  const styles = useStyles();
  const swipeable = useRef(null);
  // Delete exists only while it shows, so a screen reader does not find one behind every row.
  const [isSwiped, setSwiped] = useState(false);

  function askToDelete() {
    swipeable.current.close();
    onDelete(drink);
  }

  const renderDelete = () => (
    <View style={styles.behind}>
      {isSwiped && (
        <Pressable
          testID="drink-delete"
          role="button"
          onPress={askToDelete}
          style={({ pressed }) => [styles.delete, pressed && styles.pressed]}
        >
          <AppText kind="small" ink="page" centred>
            Delete
          </AppText>
        </Pressable>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderDelete}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
    >
      <ListRow
        testID="drink-row"
        icon={drink.shared ? 'people-outline' : 'beer-outline'}
        label={dotted(wallTime(drink.loggedAt), format.volume(drink.volumeMl, unit))}
        value={format.price(drink)}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={askToDelete}
        onPress={() => isSwiped || onEdit(drink)}
      />
    </Swipeable>
  );
}

const useStyles = paletteStyles((palette) => ({
  behind: { width: 96, backgroundColor: palette.ink },
  delete: { flex: 1, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
}));
