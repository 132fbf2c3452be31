import { getHistoryEndpoint, type History, historySchema } from '@packhorn/domain/history/history';
import { useFocusEffect } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { callApi } from '@/platform/firebase/call-api';
import { getSharedSource, type LiveSource, type SnapshotObserver } from '@/platform/firebase/live-source';
import type { Remote } from '@/platform/firebase/remote';
import { useUserId } from '@/platform/session';
import { createCacheEntry } from '@/platform/storage/cache';

const subscribedUserIds = new Set<string>();
let lastRequestAt = 0;

/** Returns the function that discards the response. */
function requestHistory(userId: string, observer: SnapshotObserver<History>): () => void {
  let isActive = true;
  subscribedUserIds.add(userId);
  lastRequestAt = Date.now();
  callApi(getHistoryEndpoint, null).then(
    (history) => isActive && observer.onServerData(history),
    (error: unknown) => isActive && observer.onError(error),
  );
  return () => {
    isActive = false;
    subscribedUserIds.delete(userId);
  };
}

function getHistorySource(userId: string): LiveSource<History> {
  return getSharedSource(`history/${userId}`, () => ({
    listen: (observer) => requestHistory(userId, observer),
    cacheEntry: createCacheEntry(userId, 'history', historySchema),
  }));
}

/** Reloads the history for every mounted screen that shows it. */
export function refreshHistory(userId: string): void {
  if (subscribedUserIds.has(userId)) getHistorySource(userId).getState().retry();
}

/** The signed-in user's history. It is reloaded when the screen gains focus and it is older than `maxAgeMs`. */
export function useHistory(maxAgeMs: number): Remote<History> {
  const userId = useUserId();
  const source = getHistorySource(userId);
  const history = useSyncExternalStore(source.subscribe, source.getState);
  useFocusEffect(
    useCallback(() => {
      if (Date.now() - lastRequestAt > maxAgeMs) refreshHistory(userId);
    }, [userId, maxAgeMs]),
  );
  return history;
}
