import { SECOND_MS } from '@packhorn/domain/constants';
import { getErrorCode } from '../errors';
import type { CacheEntry } from '../storage/cache';
import { LOADING_REMOTE, type Remote } from './remote';

const RESUBSCRIBE_DELAY_MS = 5 * SECOND_MS;

export interface SnapshotObserver<T> {
  onServerData(data: T): void;
  /** The SDK answered from its in-memory cache, which may be empty or partial. */
  onCacheData(data: T): void;
  onError(error: unknown): void;
}

export interface LiveSource<T> {
  getState(): Remote<T>;
  subscribe(onChange: () => void): () => void;
}

interface LiveSourceOptions<T> {
  listen(observer: SnapshotObserver<T>): () => void;
  cacheEntry: CacheEntry<T> | null;
  onActive?(): void;
  onIdle?(): void;
}

/** Shares one Firestore listener between subscribers, keeps the last data when it drops, and re-subscribes. */
export function createLiveSource<T>({
  listen,
  cacheEntry,
  onActive,
  onIdle,
}: LiveSourceOptions<T>): LiveSource<T> {
  const subscribers = new Set<() => void>();
  let stopListener = () => {};
  let resubscribeTimer: ReturnType<typeof setTimeout> | undefined;
  let state = createState(cacheEntry?.read(), 'loading');

  function createState(
    data: T | undefined,
    statusWithoutData: Remote<T>['status'],
    error: unknown = null,
  ): Remote<T> {
    return {
      ...LOADING_REMOTE,
      status: data === undefined ? statusWithoutData : 'ready',
      data,
      isStale: true,
      error,
      retry: startListening,
    };
  }

  function setState(nextState: Remote<T>): void {
    state = nextState;
    subscribers.forEach((notify) => notify());
  }

  function stopListening(): void {
    clearTimeout(resubscribeTimer);
    stopListener();
  }

  function startListening(): void {
    stopListening();
    let hasSynced = false;
    stopListener = listen({
      onServerData(data) {
        hasSynced = true;
        setState({ ...createState(data, 'loading'), isStale: false });
        cacheEntry?.write(data);
      },
      onCacheData(data) {
        if (hasSynced) setState(createState(data, 'loading'));
      },
      onError(error) {
        const isAccessRevoked = getErrorCode(error) === 'permission-denied';
        if (isAccessRevoked) cacheEntry?.remove();
        setState(createState(isAccessRevoked ? undefined : state.data, 'error', error));
        clearTimeout(resubscribeTimer);
        resubscribeTimer = setTimeout(startListening, RESUBSCRIBE_DELAY_MS);
      },
    });
  }

  return {
    getState: () => state,
    subscribe(onChange) {
      subscribers.add(onChange);
      if (subscribers.size === 1) {
        onActive?.();
        startListening();
      }
      return () => {
        subscribers.delete(onChange);
        if (subscribers.size > 0) return;
        stopListening();
        onIdle?.();
      };
    },
  };
}

const sourcesByKey = new Map<string, LiveSource<unknown>>();

/** Returns the same source for the same `key` for as long as it has subscribers. */
export function getSharedSource<T>(key: string, createOptions: () => LiveSourceOptions<T>): LiveSource<T> {
  if (!sourcesByKey.has(key)) {
    const source = createLiveSource({
      ...createOptions(),
      // One React commit can unmount the last subscriber and mount a new one.
      onActive() {
        if (!sourcesByKey.has(key)) sourcesByKey.set(key, source);
      },
      onIdle() {
        if (sourcesByKey.get(key) === source) sourcesByKey.delete(key);
      },
    });
    sourcesByKey.set(key, source);
  }
  return sourcesByKey.get(key) as LiveSource<T>;
}
