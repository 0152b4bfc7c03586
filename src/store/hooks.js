// How screens reach the store.
import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const StoreContext = createContext(null);

export const useActions = () => use(StoreContext).actions;

export const useStoreValue = (selector) => useStore(use(StoreContext), selector);
