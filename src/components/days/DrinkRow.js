// A drink in a day's list. A press edits it, and a swipe to the left reveals Delete.
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { format } from '../../lib/locale';
import { paletteStyles } from '../../theme/PaletteProvider';
import { PressableHighlight } from '../ui/buttons/PressableHighlight';
import { useIsFirstFrame } from '../ui/layout/useIsFirstFrame';
import { ListRow } from '../ui/lists/ListRow';
import { AppText } from '../ui/text/AppText';

const ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** It slides shut once it no longer `isSwiped`. */
function SwipeToDelete({ isSwiped, onSwipe, onDelete, children }) {
  const styles = useStyles();
  const swipeable = useRef(null);

  useEffect(() => {
    if (isSwiped) return swipeable.current.close;
  }, [isSwiped]);

  // Delete is mounted only while it shows, or a screen reader would find it in every row.
  const renderDelete = () => (
    <View style={styles.behind}>
      {isSwiped && (
        <PressableHighlight testID="drink-delete" onPress={onDelete} style={styles.delete} dims>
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
      onSwipeableOpenStartDrag={() => onSwipe(true)}
      onSwipeableClose={() => onSwipe(false)}
    >
      {children}
    </Swipeable>
  );
}

export function DrinkRow({ drink, unit, isSwiped, onSwipe, onEdit, onDelete }) {
  const isFirstFrame = useIsFirstFrame();

  function askToDelete() {
    onSwipe(drink, false);
    onDelete(drink);
  }

  const row = (
    <ListRow
      testID="drink-row"
      icon={drink.shared ? 'people-outline' : 'beer-outline'}
      label={format.time(drink.loggedAt)}
      note={format.sizeAndAbv(drink, unit)}
      value={format.price(drink)}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={askToDelete}
      onPress={() => onEdit(drink)}
    >
      {drink.name && (
        <AppText kind="note" color="secondaryLabel">
          {drink.name}
        </AppText>
      )}
    </ListRow>
  );
  if (isFirstFrame) return row;

  return (
    <SwipeToDelete
      isSwiped={isSwiped}
      onSwipe={(isOpen) => onSwipe(drink, isOpen)}
      onDelete={askToDelete}
    >
      {row}
    </SwipeToDelete>
  );
}

const useStyles = paletteStyles((palette) => ({
  behind: { width: 96, backgroundColor: palette.label },
  delete: { flex: 1, justifyContent: 'center' },
}));
