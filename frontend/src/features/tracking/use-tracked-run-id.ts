import { useSyncExternalStore } from 'react';
import { trackingSession } from './tracking-store';

export const getTrackedRunId = (): string | null => trackingSession.get()?.run.id ?? null;

export function useTrackedRunId(): string | null {
  return useSyncExternalStore(trackingSession.subscribe, getTrackedRunId);
}
