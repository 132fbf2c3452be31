import { SECOND_MS } from '@packhorn/domain/constants';
import { indexById } from '@packhorn/domain/collections';
import { runnerStateSchema } from '@packhorn/domain/tracking/pack-state';
import { UNKNOWN_HASH_NAME } from '@packhorn/domain/users/user';
import { z } from 'zod';
import { getNow } from '@/platform/clock';
import { createLiveSource, type LiveSource } from '@/platform/firebase/live-source';
import { getServices } from '@/platform/services';
import { type CacheEntry, createCacheEntry } from '@/platform/storage/cache';
import { listenToPack } from './listen-to-pack';

const CACHE_WRITE_INTERVAL_MS = 10 * SECOND_MS;

const namedRunnersSchema = z.array(runnerStateSchema.extend({ hashName: z.string() }));
export type NamedRunners = z.infer<typeof namedRunnersSchema>;

/** Stores positions without tails, and not on every update of a large pack. */
function createPackCacheEntry(runId: string, userId: string): CacheEntry<NamedRunners> {
  const entry = createCacheEntry(userId, `pack-${runId}`, namedRunnersSchema);
  let lastWrite = { time: 0, runnerCount: 0 };
  return {
    ...entry,
    write(runners) {
      if (Date.now() - lastWrite.time < CACHE_WRITE_INTERVAL_MS && runners.length === lastWrite.runnerCount)
        return;
      lastWrite = { time: Date.now(), runnerCount: runners.length };
      entry.write(runners.map((runner) => ({ ...runner, tail: [runner.position] })));
    },
  };
}

function createPackLiveSource(runId: string, userId: string): LiveSource<NamedRunners> {
  const source: LiveSource<NamedRunners> = createLiveSource({
    cacheEntry: createPackCacheEntry(runId, userId),
    listen: (observer) =>
      listenToPack({
        db: getServices().firebase.db,
        runId,
        initialPack: indexById(source.getState().data ?? []),
        getNow,
        onPack: (pack, hashNamesById) =>
          observer.onServerData(
            [...pack.values()].map((runner) => ({
              ...runner,
              hashName: hashNamesById.get(runner.id) ?? UNKNOWN_HASH_NAME,
            })),
          ),
        onDisconnect: () => observer.onCacheData(source.getState().data ?? []),
        onError: observer.onError,
      }),
  });
  return source;
}

const sourcesByKey = new Map<string, LiveSource<NamedRunners>>();

/** A source without subscribers stops listening but keeps its last pack, so the next map screen has it at once. */
export function getPackLiveSource(runId: string, userId: string): LiveSource<NamedRunners> {
  const key = `${userId}/${runId}`;
  const source = sourcesByKey.get(key) ?? createPackLiveSource(runId, userId);
  sourcesByKey.set(key, source);
  return source;
}
