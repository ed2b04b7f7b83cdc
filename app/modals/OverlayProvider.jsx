import { useEffect, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { createStore } from 'zustand';
import Snackbar from '../components/Snackbar';
import { OverlayContext } from '../hooks/useOverlays';
import { SnackbarClearanceContext } from '../hooks/useSnackbarClearance';
import { durationsMs } from '../theme/tokens';
import ConfirmDialog from './ConfirmDialog';
import { DialogLayerContext } from './Dialog';

// For a snackbar that holds an error or an action.
const LONG_DURATION_FACTOR = 2;

let nextDialogKey = 0;

/**
 * Renders the open dialogs and the snackbar above `children`. A dialog is not a native Modal,
 * because iOS cannot present a picker or share sheet while a Modal is closing.
 */
const OverlayProvider = ({ children }) => {
  const [dialogs, setDialogs] = useState([]);
  const [snackbar, setSnackbar] = useState(null);
  // A store, so that a screen change renders nothing here while no snackbar is showing.
  const [clearanceStore] = useState(() => createStore(() => 0));

  const overlays = useMemo(() => {
    function openDialog(Component, props) {
      const key = nextDialogKey++;
      const createDialog = (changedProps) => ({
        key,
        element: <Component {...props} {...changedProps} />,
      });
      Keyboard.dismiss();
      // An earlier result would cover the dialog's buttons.
      setSnackbar((current) => (current?.isError ? current : null));
      setDialogs((current) => [...current, createDialog()]);
      return {
        update: (changedProps) =>
          setDialogs((current) =>
            current.map((dialog) => (dialog.key === key ? createDialog(changedProps) : dialog)),
          ),
        close: () => setDialogs((current) => current.filter((dialog) => dialog.key !== key)),
      };
    }

    const showDialog = (Component, props) =>
      new Promise((resolve) => {
        const dialog = openDialog(Component, {
          ...props,
          onAnswer: (answer) => {
            dialog.close();
            resolve(answer);
          },
        });
      });

    function showSuccess(text, action) {
      const onPress = () => {
        setSnackbar(null);
        return action.onPress();
      };
      setSnackbar({ text, isError: false, action: action && { label: action.label, onPress } });
    }

    return {
      openDialog,
      showDialog,
      confirm: (props) => showDialog(ConfirmDialog, props),
      showSuccess,
      dismissSnackbar: () => setSnackbar(null),
      showError: (error) => setSnackbar({ text: error?.message ?? String(error), isError: true }),
    };
  }, []);

  useEffect(() => {
    if (!snackbar) return undefined;
    const isLong = snackbar.isError || snackbar.action;
    const durationMs = durationsMs.snackbar * (isLong ? LONG_DURATION_FACTOR : 1);
    const timer = setTimeout(() => setSnackbar(null), durationMs);
    return () => clearTimeout(timer);
  }, [snackbar]);

  // Screen readers reach only the top layer.
  return (
    <OverlayContext value={overlays}>
      <View collapsable={false} aria-hidden={dialogs.length > 0} className="flex-1">
        <SnackbarClearanceContext value={clearanceStore.setState}>
          {children}
        </SnackbarClearanceContext>
      </View>
      <DialogLayerContext value>
        {dialogs.map(({ key, element }, index) => (
          <View
            key={key}
            collapsable={false}
            aria-hidden={index < dialogs.length - 1}
            className="absolute inset-0"
          >
            {element}
          </View>
        ))}
      </DialogLayerContext>
      {snackbar && (
        <Snackbar
          {...snackbar}
          clearanceStore={clearanceStore}
          onDismiss={overlays.dismissSnackbar}
        />
      )}
    </OverlayContext>
  );
};

export default OverlayProvider;
