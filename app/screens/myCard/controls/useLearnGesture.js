import { useCallback, useContext } from 'react';

import { StoreContext } from '../../../hooks/useAppStore';

/** Returns `learnGesture(gesture)`, which removes the hint for 'tilt' or 'flip' for good. */
export function useLearnGesture() {
  const store = useContext(StoreContext);
  return useCallback(
    (gesture) => {
      const { settings, updateSettings } = store.getState();
      if (settings.learnedGestures.includes(gesture)) return;
      const learnedGestures = [...settings.learnedGestures, gesture];
      // After a failed write the hint only stays longer, which needs no message.
      Promise.allSettled([updateSettings({ learnedGestures })]);
    },
    [store],
  );
}
