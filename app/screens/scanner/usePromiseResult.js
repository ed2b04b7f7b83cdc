import { useEffect, useEffectEvent, useState } from 'react';

/**
 * Calls `createPromise` on mount and at each `retry`. Returns { retry }, with the promise's `value`
 * or `error` once it has settled.
 */
export function usePromiseResult(createPromise) {
  const [result, setResult] = useState(null);
  const startTask = useEffectEvent(createPromise);

  useEffect(() => {
    if (result) return;
    startTask().then(
      (value) => setResult({ value }),
      (error) => setResult({ error }),
    );
  }, [result]);

  return { ...result, retry: () => setResult(null) };
}
