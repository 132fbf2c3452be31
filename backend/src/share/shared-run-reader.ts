import { MINUTE_MS } from '@packhorn/domain/constants';
import type { ChunkReader } from '@packhorn/domain/replay/chunk-reader';
import { SHARE_REFRESH_INTERVAL_MS } from '@packhorn/domain/share/following';
import type { SharedRunResponse } from '@packhorn/domain/share/shared-run';
import type { Firestore } from 'firebase-admin/firestore';
import { openLink } from './links';
import { createRunChunkReader, readRecordings } from './recordings';
import { buildSharedRun } from './shared-run';

const IDLE_ENTRY_TIMEOUT_MS = 2 * MINUTE_MS;

interface CacheEntry {
  loadedAt: number;
  response?: Promise<SharedRunResponse>;
  readChunks?: ChunkReader;
}

export type SharedRunReader = (token: string, now: number) => Promise<SharedRunResponse>;

/** All followers of a link, concurrent ones included, share one load in each refresh interval. */
export function createSharedRunReader(db: Firestore): SharedRunReader {
  const entriesByToken = new Map<string, CacheEntry>();

  async function loadResponse(token: string, entry: CacheEntry, now: number): Promise<SharedRunResponse> {
    const link = await openLink(db, 'follow', token, now);
    // Otherwise requests with made-up tokens would fill the cache.
    if (link.status === 'unknown') entriesByToken.delete(token);
    if (link.status !== 'open') return link;

    const { run } = link;
    entry.readChunks ??= createRunChunkReader(db, run.id);
    return buildSharedRun(db, run, await readRecordings(db, run, now, entry.readChunks), now);
  }

  function evictIdleEntries(now: number): void {
    for (const [token, { loadedAt }] of entriesByToken) {
      if (now - loadedAt > IDLE_ENTRY_TIMEOUT_MS) entriesByToken.delete(token);
    }
  }

  return function readSharedRun(token, now) {
    const entry = entriesByToken.get(token) ?? { loadedAt: now };
    if (entry.response && now - entry.loadedAt < SHARE_REFRESH_INTERVAL_MS) return entry.response;
    entry.loadedAt = now;
    entry.response = loadResponse(token, entry, now);
    entriesByToken.set(token, entry);
    evictIdleEntries(now);
    return entry.response;
  };
}
