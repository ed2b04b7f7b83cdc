import { createContext, useContext } from 'react';

export const OverlayContext = createContext(null);

/**
 * Returns the functions of OverlayProvider:
 * - showSuccess(text, { label, onPress }?) and showError(errorOrText) show a snackbar, and
 *   dismissSnackbar() removes it.
 * - showDialog(Component, props) mounts a dialog and resolves to what it passes to `onAnswer`.
 * - confirm(props) shows a ConfirmDialog and resolves to a boolean.
 * - openDialog(Component, props) mounts a dialog that the caller controls, and returns
 *   { update(changedProps), close() }.
 * A dialog is mounted above the navigator with `props` as they were at the call. It reads live
 * data from the store, and has no navigation or form context.
 */
export function useOverlays() {
  return useContext(OverlayContext);
}
