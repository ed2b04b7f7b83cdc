import { useRef } from 'react';
import { useOverlays } from './useOverlays';

/** Wraps `action` so that calls are ignored while it is pending and a failure is shown. */
export function useGuardedAction(action) {
  const { showError } = useOverlays();
  const isPendingRef = useRef(false);

  return (...parameters) => {
    if (isPendingRef.current) return;
    const result = action?.(...parameters);
    if (!result?.then) return;
    isPendingRef.current = true;
    result.catch(showError).finally(() => {
      isPendingRef.current = false;
    });
  };
}
