import { z } from 'zod';
import { splitIntoBatches } from '../collections';
import { idSchema } from '../ids';
import type { DirectoryEntry } from './entry';
import { encodeEntries } from './entry-codec';

const TARGET_SHARD_SIZE = 1_000;
/** A document holds 1 MiB. */
export const MAX_SHARD_BYTES = 900_000;

export const MANIFEST_PATH = 'directory/manifest';

/** Lists the current shards in id order. A shard holds the kennels from its `firstKennelId` up to the next one's. */
export const manifestSchema = z.object({
  shards: z.array(z.object({ id: idSchema, firstKennelId: idSchema })),
});
export type ShardReference = z.infer<typeof manifestSchema>['shards'][number];

/** `directoryShards/{id}`. A shard never changes, so a copy is valid for as long as the manifest lists its id. */
export const shardSchema = z.object({ id: idSchema, entries: z.string() });
export type Shard = z.infer<typeof shardSchema>;

export interface PackedShard {
  firstKennelId: string;
  entries: string;
}

/** Returns the index of the shard that `kennelId` belongs in; 0 when there is none yet. */
export function findShardIndex(shards: readonly ShardReference[], kennelId: string): number {
  return Math.max(0, shards.filter(({ firstKennelId }) => firstKennelId <= kennelId).length - 1);
}

function packBatches(entries: DirectoryEntry[], batchCount: number): PackedShard[] {
  return splitIntoBatches(entries, Math.ceil(entries.length / batchCount)).flatMap((batch) => {
    const text = encodeEntries(batch);
    const isTooLarge = batch.length > 1 && new TextEncoder().encode(text).length > MAX_SHARD_BYTES;
    return isTooLarge ? packBatches(batch, 2) : { firstKennelId: batch[0]?.id ?? '', entries: text };
  });
}

export function packShards(entries: readonly DirectoryEntry[]): PackedShard[] {
  if (entries.length === 0) return [];
  const sortedEntries = [...entries].sort((a, b) => (a.id < b.id ? -1 : 1));
  return packBatches(sortedEntries, Math.max(1, Math.round(entries.length / TARGET_SHARD_SIZE)));
}
