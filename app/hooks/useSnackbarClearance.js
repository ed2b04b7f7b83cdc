import { NavigationContext } from '@react-navigation/native';
import { createContext, useCallback, useContext, useEffect, useRef } from 'react';

/** Holds the setter of the height, in points, that the snackbar stays above. */
export const SnackbarClearanceContext = createContext(() => {});

/**
 * Returns the `onLayout` of controls at the bottom of a screen. The snackbar stays above the
 * summed heights of all such controls on the visible screen. The hook holds no state, so that
 * neither a layout nor a navigation renders the controls again.
 */
export function useSnackbarClearance(isEnabled = true) {
  const setClearance = useContext(SnackbarClearanceContext);
  // Undefined outside the navigator, where a screen is always visible.
  const navigation = useContext(NavigationContext);
  const heightRef = useRef(0);
  const reservedHeightRef = useRef(0);

  const reserveHeight = useCallback(
    (height) => {
      const difference = height - reservedHeightRef.current;
      reservedHeightRef.current = height;
      if (difference !== 0) setClearance((clearance) => clearance + difference);
    },
    [setClearance],
  );
  const updateClearance = useCallback(() => {
    const isVisible = isEnabled && (navigation?.isFocused() ?? true);
    reserveHeight(isVisible ? heightRef.current : 0);
  }, [isEnabled, navigation, reserveHeight]);

  useEffect(() => {
    updateClearance();
    const removers = ['focus', 'blur'].map((name) =>
      navigation?.addListener(name, updateClearance),
    );
    return () => {
      removers.forEach((remove) => remove?.());
      reserveHeight(0);
    };
  }, [navigation, reserveHeight, updateClearance]);

  return (event) => {
    heightRef.current = Math.round(event.nativeEvent.layout.height);
    updateClearance();
  };
}
