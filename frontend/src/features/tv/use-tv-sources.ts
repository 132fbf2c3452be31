import { SECOND_MS } from '@packhorn/domain/constants';
import { createChunkReader } from '@packhorn/domain/replay/chunk-reader';
import type { PackState } from '@packhorn/domain/tracking/pack-state';
import { type TrackChunk, trackChunkSchema } from '@packhorn/domain/tracking/track-chunk';
import { type Firestore, getCountFromServer } from 'firebase/firestore';
import { useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { listenToDocument, listenToQueries } from '@/platform/firebase/listeners';
import { createLiveSource, type SnapshotObserver } from '@/platform/firebase/live-source';
import { buildQuery, type DocumentSpec, fetchQuery, type QuerySpec } from '@/platform/firebase/query-spec';
import type { Remote } from '@/platform/firebase/remote';
import { usePolling } from '../share/use-polling';
import { listenToPack } from '../tracking/listen-to-pack';

// The TV page has no user, services or disk cache, so these hooks take `db`. Their arguments must be stable.

const CLOCK_INTERVAL_MS = 5 * SECOND_MS;
/** Shorter than a runner's live tail, which covers the time since the last read. */
const CHUNK_POLL_INTERVAL_MS = 20 * SECOND_MS;

const getChunkPollDelayMs = () => CHUNK_POLL_INTERVAL_MS;

function useListener<T>(listen: (observer: SnapshotObserver<T>) => () => void): Remote<T> {
  const source = useMemo(() => createLiveSource({ listen, cacheEntry: null }), [listen]);
  return useSyncExternalStore(source.subscribe, source.getState);
}

export function useTvClock(getNow: () => number): number {
  const [now, setNow] = useState(getNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(getNow()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getNow]);
  return now;
}

export function useTvDocument<T>(db: Firestore, spec: DocumentSpec<T>): Remote<T | null> {
  return useListener<T | null>(useCallback((observer) => listenToDocument(db, spec, observer), [db, spec]));
}

export function useTvQueries<T>(db: Firestore, specs: QuerySpec<T>[]): Remote<T[]> {
  return useListener<T[]>(useCallback((observer) => listenToQueries(db, specs, observer), [db, specs]));
}

export function useTvPack(db: Firestore, runId: string, getNow: () => number): PackState | undefined {
  const listen = useCallback(
    ({ onServerData, onError }: SnapshotObserver<PackState>) =>
      listenToPack({ db, runId, getNow, onPack: onServerData, onError }),
    [db, runId, getNow],
  );
  return useListener(listen).data;
}

export function useTvChunks(db: Firestore, runId: string, getNow: () => number): TrackChunk[] | undefined {
  const loadChunks = useMemo(() => {
    const readChunks = createChunkReader({
      readChunksSince: (time) =>
        fetchQuery(db, {
          collection: `runs/${runId}/trackPoints`,
          schema: trackChunkSchema,
          where: [['endAt', '>=', time]],
        }),
      async countChunksBefore(time) {
        const query = buildQuery(db, {
          collection: `runs/${runId}/trackPoints`,
          schema: trackChunkSchema,
          where: [['endAt', '<', time]],
        });
        return (await getCountFromServer(query)).data().count;
      },
    });
    return () => readChunks(getNow());
  }, [db, runId, getNow]);
  return usePolling(loadChunks, getChunkPollDelayMs).data;
}
