// The pending Undo, for what moves after a tap. It trails the store by a frame, so that the figures
// paint first.
import { useDeferredValue } from 'react';
import { useJournalStore } from '../../store/hooks';

export const useJustLogged = () => useDeferredValue(useJournalStore((state) => state.pendingUndo));
