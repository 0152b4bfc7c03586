// A long-press gesture, and whether a press belongs to it. A phone cancels the press when the hold
// begins; a browser still reports it on release.
import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { tick } from '../../lib/haptics';
import { useHasPainted } from '../ui/useHasPainted';

const HOLD_MS = 450;
// A finger that drifts across the glass or off it is still holding, and must not log when it lifts.
const DRIFT = 300;
const RELEASE_MS = 100;

function createLatch() {
  let isHeld = false;
  return {
    isHeld: () => isHeld,
    hold: () => (isHeld = true),
    release: () => setTimeout(() => (isHeld = false), RELEASE_MS),
  };
}

export function useHold(onHold) {
  const [{ isHeld, hold, release }] = useState(createLatch);
  // Setting up the first gesture is slow, and launch need not wait for it. An empty race is none.
  if (!useHasPainted()) return { gesture: Gesture.Race(), isHeld };

  const gesture = Gesture.LongPress()
    .minDuration(HOLD_MS)
    .maxDistance(DRIFT)
    .shouldCancelWhenOutside(false)
    .runOnJS(true)
    .onStart(() => {
      hold();
      tick();
      onHold();
    })
    .onEnd(() => release());
  return { gesture, isHeld };
}
