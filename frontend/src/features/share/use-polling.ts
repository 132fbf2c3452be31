import { SECOND_MS } from '@packhorn/domain/constants';
import { useEffect, useState } from 'react';

const RETRY_DELAY_MS = 5 * SECOND_MS;

export interface Polled<T> {
  /** The last result, which is kept through failures. */
  data: T | undefined;
  hasFailed: boolean;
}

/** The `getDelayMs` for a `load` that has to succeed only once. */
export const stopPolling = (): null => null;

/** Calls `load` repeatedly, retrying failures, until `getDelayMs` returns null. Both functions must be stable. */
export function usePolling<T>(load: () => Promise<T>, getDelayMs: (data: T) => number | null): Polled<T> {
  const [state, setState] = useState<Polled<T>>({ data: undefined, hasFailed: false });

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isStopped = false;

    async function pollOnce(): Promise<void> {
      try {
        const data = await load();
        if (isStopped) return;
        setState({ data, hasFailed: false });
        const delayMs = getDelayMs(data);
        if (delayMs !== null) timer = setTimeout(pollOnce, delayMs);
      } catch {
        if (isStopped) return;
        setState(({ data }) => ({ data, hasFailed: true }));
        timer = setTimeout(pollOnce, RETRY_DELAY_MS);
      }
    }

    void pollOnce();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [load, getDelayMs]);

  return state;
}
