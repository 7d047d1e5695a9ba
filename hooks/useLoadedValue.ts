import { useEffect, useState } from 'react';

export interface LoadedValue<Value> {
  value?: Value;
  error?: unknown;
  retry: () => void;
}

/** Runs `load`, which must be memoized, for services that exist before or outside the query cache. */
export function useLoadedValue<Value>(load: () => Promise<Value>): LoadedValue<Value> {
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ value?: Value; error?: unknown }>({});

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (value) => isCurrent && setResult({ value }),
      (error: unknown) => isCurrent && setResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attemptCount]);

  return { ...result, retry: () => setAttemptCount(attemptCount + 1) };
}
