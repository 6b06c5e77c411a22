import { useEffect, useState } from 'react';
import { explainFailure } from '../storage/failure.js';

/**
 * Reads from storage whenever `load` or `revision` changes. `data` is undefined at first, and
 * keeps its last value during a reload. `problem` says why a read failed.
 */
export function useLoaded(load, revision) {
  const [result, setResult] = useState({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (data) => isCurrent && setResult({ data }),
      (error) => isCurrent && setResult({ problem: explainFailure(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, revision, attempt]);

  return { ...result, retry: () => setAttempt(attempt + 1) };
}
