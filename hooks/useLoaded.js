import { useEffect, useState } from 'react';
import { explainFailure } from '../storage/failure.js';

// What each `load` last gave, so that a screen which opens on the same data need not wait for it.
const lastData = new WeakMap();

/**
 * Reads from storage whenever `load` or `revision` changes. `data` is undefined at first, and
 * keeps its last value during a reload. `problem` says why a read failed.
 */
export function useLoaded(load, revision) {
  const [result, setResult] = useState({ data: lastData.get(load) });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (data) => {
        lastData.set(load, data);
        if (isCurrent) setResult({ data });
      },
      (error) => isCurrent && setResult({ problem: explainFailure(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, revision, attempt]);

  return { ...result, retry: () => setAttempt(attempt + 1) };
}
