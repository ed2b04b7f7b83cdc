import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { DISCARD_CONFIRMATION } from '../modals/confirmations';
import { useOverlays } from '../hooks/useOverlays';

/**
 * Asks before the screen is left while `hasChanges` is true.
 * Returns `allowLeaving`, to call after a successful save and before navigating.
 */
export function useUnsavedChangesGuard(hasChanges) {
  const navigation = useNavigation();
  const { confirm } = useOverlays();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirm(DISCARD_CONFIRMATION))) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isLeavingAllowedRef.current = true;
  };
}
