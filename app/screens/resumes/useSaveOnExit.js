import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useOverlays } from '../../hooks/useOverlays';
import { DISCARD_CONFIRMATION } from '../../modals/confirmations';

const UNSAVABLE_CONFIRMATION = {
  ...DISCARD_CONFIRMATION,
  message: 'They can’t be saved as they are.',
};

/**
 * While `hasChanges`, calls `saveForm` before the screen is left and `saveDraft` when the app leaves
 * the foreground. `saveForm` resolves to false when it could not save; the user then chooses.
 */
export function useSaveOnExit({ hasChanges, saveForm, saveDraft = saveForm, onDiscard }) {
  const navigation = useNavigation();
  const { confirm, dismissSnackbar } = useOverlays();

  const saveAndLeave = useGuardedAction(async ({ data }) => {
    if (!(await saveForm())) {
      if (!(await confirm(UNSAVABLE_CONFIRMATION))) return;
      // The form's error would otherwise stay above the next screen.
      dismissSnackbar();
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });
  usePreventRemove(hasChanges, saveAndLeave);

  const handleAppStateChange = useEffectEvent((appState) => {
    if (hasChanges && appState !== 'active') saveDraft();
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      handleAppStateChange(appState),
    );
    return () => subscription.remove();
  }, []);
}
