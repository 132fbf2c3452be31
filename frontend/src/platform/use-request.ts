import { useEffect, useState } from 'react';
import { reportError } from './crash-reports';
import { LOADING_REMOTE, type Remote } from './firebase/remote';
import { useIsOnline } from './network/connection';

interface Outcome<T> {
  load: () => Promise<T>;
  data?: T;
  error?: unknown;
}

/** Calls `load` once for each identity of it. A failure is tried again by `retry` and on reconnection. */
export function useRequest<T>(load: () => Promise<T>): Remote<T> {
  const isOnline = useIsOnline();
  const [lastOutcome, setLastOutcome] = useState<Outcome<T> | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const outcome = lastOutcome?.load === load ? lastOutcome : null;
  const isLoaded = outcome?.data !== undefined;

  useEffect(() => {
    if (isLoaded) return;
    let isCurrent = true;
    load().then(
      (data) => isCurrent && setLastOutcome({ load, data }),
      (error: unknown) => {
        reportError(error);
        if (isCurrent) setLastOutcome({ load, error });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [load, isLoaded, isOnline, attemptCount]);

  function retryRequest(): void {
    setLastOutcome(null);
    setAttemptCount((count) => count + 1);
  }

  if (!outcome) return LOADING_REMOTE;
  if (isLoaded) return { ...LOADING_REMOTE, status: 'ready', data: outcome.data };
  return {
    ...LOADING_REMOTE,
    status: isOnline ? 'error' : 'offline',
    error: outcome.error,
    retry: retryRequest,
  };
}
