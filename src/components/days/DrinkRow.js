// A drink in a day's list. A press edits it, and a swipe to the left reveals Delete.
import { useState } from 'react';
import { Pressable } from 'react-native';
import { joinWithDots } from '../../journal/format';
import { wallTime } from '../../journal/time/timestamps';
import { format } from '../../lib/locale';
import { paletteStyles } from '../../theme/PaletteProvider';
import { ListRow } from '../ui/lists/ListRow';
import { SwipeAside } from '../ui/lists/SwipeAside';
import { AppText } from '../ui/text/AppText';

const ACTIONS = [{ name: 'delete', label: 'Delete' }];

export function DrinkRow({ drink, unit, onEdit, onDelete, isFirst, style }) {
  const styles = useStyles();
  const [isSwiped, setSwiped] = useState(false);

  function askToDelete() {
    setSwiped(false);
    onDelete(drink);
  }

  const deleteButton = (
    <Pressable
      testID="drink-delete"
      role="button"
      onPress={askToDelete}
      style={({ pressed }) => [styles.delete, pressed && styles.pressed]}
    >
      <AppText kind="small" color="background" centred>
        Delete
      </AppText>
    </Pressable>
  );

  return (
    <SwipeAside isAside={isSwiped} onChange={setSwiped} behind={deleteButton} style={style}>
      <ListRow
        testID="drink-row"
        isFirst={isFirst}
        icon={drink.shared ? 'people-outline' : 'beer-outline'}
        label={joinWithDots(wallTime(drink.loggedAt), format.volume(drink.volumeMl, unit))}
        value={format.price(drink)}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={askToDelete}
        onPress={() => isSwiped || onEdit(drink)}
      />
    </SwipeAside>
  );
}

const useStyles = paletteStyles((palette) => ({
  delete: { flex: 1, justifyContent: 'center', backgroundColor: palette.label },
  pressed: { opacity: 0.6 },
}));
