// A long-press gesture, and whether a press belongs to it. A phone cancels the press when the hold
// begins; a browser still reports it on release.
import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { tick } from '../../lib/haptics';
import { useDoubleTapGuard } from '../ui/buttons/DoubleTapGuard';

const HOLD_MS = 450;
// A finger that drifts across the glass or off it is still holding, and must not log when it lifts.
const DRIFT = 300;
// A hold ends with the next touch, or after this long: a screen reader presses without touching.
const RELEASE_MS = 100;

function createLatch() {
  let isHeld = false;
  return {
    isHeld: () => isHeld,
    hold: () => (isHeld = true),
    release: () => (isHeld = false),
  };
}

export function useLongPress(onLongPress) {
  const [{ isHeld, hold, release }] = useState(createLatch);
  const { coverSpot } = useDoubleTapGuard();
  const gesture = Gesture.LongPress()
    .minDuration(HOLD_MS)
    .maxDistance(DRIFT)
    .shouldCancelWhenOutside(false)
    .runOnJS(true)
    .onBegin(() => release())
    .onStart(() => {
      hold();
      tick();
      onLongPress();
    })
    .onEnd(({ absoluteX, absoluteY }) => {
      coverSpot(absoluteX, absoluteY);
      setTimeout(release, RELEASE_MS);
    });
  return { gesture, isHeld };
}
