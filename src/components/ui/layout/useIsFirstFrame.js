// True until a component has been drawn once, so that it can leave out what only a touch will need.
// React then renders it again in the background, giving way to any touch.
import { useDeferredValue } from 'react';

export const useIsFirstFrame = () => useDeferredValue(false, true);
