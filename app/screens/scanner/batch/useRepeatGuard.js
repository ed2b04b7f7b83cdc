import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns a wrapper that ignores a call made right after another. The next card's buttons appear
 * under the finger at once, so the second tap of a double tap would act on a card not yet seen.
 */
export function useRepeatGuard() {
  const lastCallTimeRef = useRef(0);

  return (action) =>
    (...parameters) => {
      const now = Date.now();
      if (Math.abs(now - lastCallTimeRef.current) < DOUBLE_TAP_INTERVAL_MS) return undefined;
      lastCallTimeRef.current = now;
      return action(...parameters);
    };
}
