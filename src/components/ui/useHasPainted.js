// False in a component's first render, and true once that has painted. React makes the second render
// in slices that give way to a touch.
import { useDeferredValue } from 'react';

export const useHasPainted = () => useDeferredValue(true, false);
