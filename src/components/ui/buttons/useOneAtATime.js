// For buttons whose work takes a while and must not overlap: a phone refuses a second share sheet or
// file picker while the first is opening. The one at work shows as busy, and the others as disabled.
import { useState } from 'react';

/** Returns a function from a button's `testID` and its work to that button's props. */
export function useOneAtATime() {
  const [running, setRunning] = useState(null);
  return (testID, work) => ({
    testID,
    isBusy: running === testID,
    disabled: running !== null && running !== testID,
    async onPress() {
      setRunning(testID);
      await work();
      setRunning(null);
    },
  });
}
