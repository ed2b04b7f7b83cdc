import { useNavigation } from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { StoreContext } from './useAppStore';

/** Returns a read-only store that follows `store` only while the screen of `navigation` has focus. */
function createFocusedStore(store, navigation) {
  let state = store.getState();
  return {
    getState() {
      if (navigation.isFocused()) state = store.getState();
      return state;
    },
    subscribe(listener) {
      const removers = [store.subscribe(listener), navigation.addListener('focus', listener)];
      return () => removers.forEach((remove) => remove());
    },
  };
}

/** Like `useAppStore`, but a screen that another one covers keeps its state and does not render. */
export function useFocusedStore(selector) {
  const store = useContext(StoreContext);
  const navigation = useNavigation();
  const focusedStore = useMemo(() => createFocusedStore(store, navigation), [store, navigation]);
  return useStore(focusedStore, selector);
}
