import { SECOND_MS } from '@packhorn/domain/constants';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { z } from 'zod';
import { useIsOnline } from '../network/connection';
import { getServices } from '../services';
import { useSession } from '../session';
import { createCacheEntry } from '../storage/cache';
import { listenToDocument, listenToQueries } from './listeners';
import { getSharedSource, type LiveSource, type SnapshotObserver } from './live-source';
import type { DocumentSpec, QuerySpec } from './query-spec';
import { LOADING_REMOTE, type Remote } from './remote';

/** A network can be connected and still reach nothing. */
const LOADING_TIMEOUT_MS = 15 * SECOND_MS;

interface LiveDataOptions {
  /** Keeps the last result on disk under this key, per user, for a cold start without a connection. */
  cacheKey?: string;
}

interface SourceDefinition<T> extends LiveDataOptions {
  spec: object;
  schema: z.ZodType<T>;
  listen(observer: SnapshotObserver<T>): () => void;
}

const DISABLED_SOURCE: LiveSource<never> = { getState: () => LOADING_REMOTE, subscribe: () => () => {} };

function getSource<T>(
  userId: string | null,
  { spec, cacheKey, schema, listen }: SourceDefinition<T>,
): LiveSource<T> {
  const key = JSON.stringify([userId, cacheKey, spec], (name, value: unknown) =>
    name === 'schema' ? undefined : value,
  );
  return getSharedSource(key, () => ({
    listen,
    cacheEntry: cacheKey ? createCacheEntry(userId, cacheKey, schema) : null,
  }));
}

function useSource<T>(definition: SourceDefinition<T> | null): Remote<T> {
  const userId = useSession((session) => session.userId);
  const isOnline = useIsOnline();
  const source: LiveSource<T> = definition ? getSource(userId, definition) : DISABLED_SOURCE;
  const remote = useSyncExternalStore(source.subscribe, source.getState);

  const isLoading = definition !== null && remote.status === 'loading';
  const [timedOutSource, setTimedOutSource] = useState<LiveSource<T> | null>(null);
  useEffect(() => {
    if (!isLoading) return;
    const timer = setTimeout(() => setTimedOutSource(source), LOADING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoading, source]);

  const isOffline = isLoading && (!isOnline || timedOutSource === source);
  return useMemo(() => (isOffline ? { ...remote, status: 'offline' } : remote), [isOffline, remote]);
}

/** Listens to a document; `data` is null when it does not exist. A null `spec` stays `loading`. */
export function useDocument<T>(spec: DocumentSpec<T> | null, options?: LiveDataOptions): Remote<T | null> {
  return useSource<T | null>(
    spec && {
      ...options,
      spec,
      schema: spec.schema.nullable(),
      listen: (observer) => listenToDocument(getServices().firebase.db, spec, observer),
    },
  );
}

/** Listens to a query, or to several whose results are concatenated. A null `spec` stays `loading`. */
export function useQuery<T>(
  spec: QuerySpec<T> | QuerySpec<T>[] | null,
  options?: LiveDataOptions,
): Remote<T[]> {
  const specs = spec && [spec].flat();
  return useSource<T[]>(
    specs && {
      ...options,
      spec: specs,
      schema: z.array(specs[0]?.schema ?? z.never()),
      listen: (observer) => listenToQueries(getServices().firebase.db, specs, observer),
    },
  );
}
