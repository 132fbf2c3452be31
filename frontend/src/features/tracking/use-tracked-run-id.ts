import { useSyncExternalStore } from 'react';
import { trackingSession } from './tracking-session';

export const getTrackedRunId = (): string | null => trackingSession.get()?.runId ?? null;

export function useTrackedRunId(): string | null {
  return useSyncExternalStore(trackingSession.subscribe, getTrackedRunId);
}
