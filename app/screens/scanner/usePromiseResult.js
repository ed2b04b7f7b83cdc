import { useEffect, useEffectEvent, useState } from 'react';

/** Calls `createPromise` once, on mount, and returns {} until it has a { value } or an { error }. */
export function usePromiseResult(createPromise) {
  const [result, setResult] = useState({});
  const startTask = useEffectEvent(createPromise);

  useEffect(() => {
    startTask().then(
      (value) => setResult({ value }),
      (error) => setResult({ error }),
    );
  }, []);

  return result;
}
