import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';

/** Holds the setter of the height, in points, that the snackbar stays above. */
export const SnackbarClearanceContext = createContext(() => {});

/** Like `useIsFocused`, but also true outside the navigator. */
function useIsScreenVisible() {
  const navigation = useContext(NavigationContext);
  return useSyncExternalStore(
    (onChange) => {
      const removers = ['focus', 'blur'].map((name) => navigation?.addListener(name, onChange));
      return () => removers.forEach((remove) => remove?.());
    },
    () => navigation?.isFocused() ?? true,
  );
}

/**
 * Returns the `onLayout` of controls at the bottom of a screen. The snackbar stays above the
 * summed heights of all such controls on the visible screen.
 */
export function useSnackbarClearance(isEnabled = true) {
  const setClearance = useContext(SnackbarClearanceContext);
  const [height, setHeight] = useState(0);
  const visibleHeight = useIsScreenVisible() && isEnabled ? height : 0;
  useEffect(() => {
    setClearance((clearance) => clearance + visibleHeight);
    return () => setClearance((clearance) => clearance - visibleHeight);
  }, [setClearance, visibleHeight]);
  return (event) => setHeight(Math.round(event.nativeEvent.layout.height));
}
