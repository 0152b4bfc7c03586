// A drink in a day's list. A press edits it, and a swipe to the left reveals Delete.
import { useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { format } from '../../lib/locale';
import { paletteStyles } from '../../theme/PaletteProvider';
import { PressableHighlight } from '../ui/buttons/PressableHighlight';
import { ListRow } from '../ui/lists/ListRow';
import { AppText } from '../ui/text/AppText';

const ACTIONS = [{ name: 'delete', label: 'Delete' }];

export function DrinkRow({ drink, unit, onEdit, onDelete }) {
  const styles = useStyles();
  const swipeable = useRef(null);
  const [isSwiped, setSwiped] = useState(false);

  function askToDelete() {
    swipeable.current.close();
    onDelete(drink);
  }

  // Delete is mounted only while it shows, or a screen reader would find it in every row.
  const renderDelete = () => (
    <View style={styles.behind}>
      {isSwiped && (
        <PressableHighlight testID="drink-delete" onPress={askToDelete} style={styles.delete} dims>
          <AppText kind="small" color="background" centred>
            Delete
          </AppText>
        </PressableHighlight>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={renderDelete}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
    >
      <ListRow
        testID="drink-row"

        icon={drink.shared ? 'people-outline' : 'beer-outline'}
        label={format.time(drink.loggedAt)}
        detail={format.sizeAndAbv(drink, unit)}
        value={format.price(drink)}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={askToDelete}
        onPress={() => isSwiped || onEdit(drink)}
      />
    </Swipeable>
  );
}

const useStyles = paletteStyles((palette) => ({
  behind: { width: 96, backgroundColor: palette.label },
  delete: { flex: 1, justifyContent: 'center' },
}));
