import { useRef, useState } from 'react';
import { reportError } from './crash-reports';
import { describeError } from './errors';

export interface Action<Args extends unknown[]> {
  /** Never rejects. A call made while one is pending is ignored. */
  run: (...args: Args) => Promise<void>;
  isPending: boolean;
  errorMessage: string | null;
}

/** Tracks the progress and failure of something that the user asked for. */
export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const [state, setState] = useState({ isPending: false, errorMessage: null as string | null });
  const isRunning = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isPending: true, errorMessage: null });
    try {
      await perform(...args);
      setState({ isPending: false, errorMessage: null });
    } catch (error) {
      reportError(error);
      setState({ isPending: false, errorMessage: describeError(error) });
    } finally {
      isRunning.current = false;
    }
  }

  return { ...state, run: runAction };
}
