import { indexById } from '../collections';
import { MINUTE_MS } from '../constants';
import type { TrackChunk } from '../tracking/track-chunk';

/** A chunk that arrives later than this is found by the count instead. */
const UPLOAD_DELAY_ALLOWANCE_MS = MINUTE_MS;
/** A late extension of an old chunk changes no count, so everything is read again at this interval. */
const FULL_READ_INTERVAL_MS = 10 * MINUTE_MS;

export interface ChunkSource {
  /** Chunks whose `endAt` is at least `time`. */
  readChunksSince(time: number): Promise<TrackChunk[]>;
  /** The number of chunks whose `endAt` is less than `time`. */
  countChunksBefore(time: number): Promise<number>;
}

export type ChunkReader = (now: number) => Promise<TrackChunk[]>;

/**
 * Creates a function that resolves to all of a run's chunks. After its first call it reads only the recent ones,
 * unless the count of older ones shows that a backlog arrived or a track was deleted.
 */
export function createChunkReader(source: ChunkSource): ChunkReader {
  let chunks: TrackChunk[] = [];
  let lastReadAt = 0;
  let lastFullReadAt = -Infinity;

  async function readChanges(): Promise<TrackChunk[] | null> {
    const since = lastReadAt - UPLOAD_DELAY_ALLOWANCE_MS;
    const [recentChunks, olderCount] = await Promise.all([
      source.readChunksSince(since),
      source.countChunksBefore(since),
    ]);
    const recentById = indexById(recentChunks);
    const olderChunks = chunks.filter((chunk) => chunk.endAt < since && !recentById.has(chunk.id));
    return olderChunks.length === olderCount ? [...olderChunks, ...recentChunks] : null;
  }

  return async function readChunks(now) {
    const updatedChunks = now - lastFullReadAt < FULL_READ_INTERVAL_MS ? await readChanges() : null;
    chunks = updatedChunks ?? (await source.readChunksSince(0));
    if (!updatedChunks) lastFullReadAt = now;
    lastReadAt = now;
    return chunks;
  };
}
