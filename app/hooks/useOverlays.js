import { createContext, useContext } from 'react';

export const OverlayContext = createContext(null);

/** True while a snackbar covers the bottom of the screen. */
export const BottomSnackbarContext = createContext(false);

/**
 * Returns the functions of OverlayProvider:
 * - showSuccess(text) and showError(errorOrText) show a snackbar.
 * - showDialog(Question, props) mounts a dialog component and resolves to what it passes to `onAnswer`.
 * - confirm(props) asks with a ConfirmDialog and resolves to a boolean.
 */
export function useOverlays() {
  return useContext(OverlayContext);
}
