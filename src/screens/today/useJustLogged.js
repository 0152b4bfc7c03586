// The pending Undo, for what moves after a tap. It trails the store by a frame, so the figures paint
// first. It is null out of sight, where a browser would hold an animation back and replay it later.
import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useStoreValue } from '../../store/context';

export function useJustLogged() {
  const isFocused = useIsFocused();
  return useDeferredValue(useStoreValue((state) => (isFocused ? state.pendingUndo : null)));
}
