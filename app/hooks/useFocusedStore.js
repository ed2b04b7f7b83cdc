import { useIsFocused } from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import { StoreContext, useAppStore } from './useAppStore';

/** Like `useAppStore`, but a screen that another one covers keeps its state and does not render. */
export function useFocusedStore(selector) {
  const store = useContext(StoreContext);
  const isFocused = useIsFocused();
  const frozenState = useMemo(() => (isFocused ? null : store.getState()), [isFocused, store]);
  return useAppStore((state) => selector(frozenState ?? state));
}
