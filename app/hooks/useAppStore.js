import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoreContext = createContext(null);

/** Subscribes to a record list or an action. `selector` must return a stable reference. */
export function useAppStore(selector) {
  return useStore(useContext(StoreContext), selector);
}
