import { useCallback, useEffect, useState } from 'react';

/**
 * Runs `load`, which must be memoised, and runs it again when it changes or on `retry`.
 * A result that arrives for an earlier `load` is dropped. With no `load` it waits.
 */
export function useLoad(load) {
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    let isCurrent = true;
    const settle = (result) => isCurrent && setOutcome({ load, attempt, ...result });
    load?.().then(
      (value) => settle({ value }),
      () => settle({ hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attempt]);

  const retry = useCallback(() => setAttempt((count) => count + 1), []);
  const isLoading = outcome.load !== load || outcome.attempt !== attempt;
  const { value, hasFailed = false } = isLoading ? {} : outcome;
  return { value, hasFailed, isLoading, retry };
}
