import { useEffect, useEffectEvent, useState } from 'react';

/** Calls `createPromise` once, on mount, and returns {} until it has a { value } or an { error }. */
export function usePromiseResult(createPromise) {
  const [result, setResult] = useState({});
  const start = useEffectEvent(createPromise);

  useEffect(() => {
    start().then(
      (value) => setResult({ value }),
      (error) => setResult({ error }),
    );
  }, []);

  return result;
}
