import { type Shard, shardSchema } from '@packhorn/domain/directory/shards';
import { doc, type Firestore, getDocFromServer } from 'firebase/firestore';
import { parseSnapshot } from '@/platform/firebase/query-spec';

export type ShardLoader = (shardIds: string[]) => Promise<Shard[] | null>;

export async function fetchShard(db: Firestore, shardId: string): Promise<Shard | null> {
  const snapshot = await getDocFromServer(doc(db, 'directoryShards', shardId));
  return snapshot.exists() ? parseSnapshot(snapshot, shardSchema) : null;
}

/**
 * Fetches each shard at most once. The loader resolves to null when the server has replaced one of the shards
 * meanwhile, in which case a newer manifest is on its way.
 */
export function createShardLoader(
  fetchById: (shardId: string) => Promise<Shard | null>,
  cachedShards: Shard[],
): ShardLoader {
  let requestsById = new Map<string, Promise<Shard | null>>(
    cachedShards.map((shard) => [shard.id, Promise.resolve(shard)]),
  );

  async function requestShard(shardId: string): Promise<Shard | null> {
    try {
      return await fetchById(shardId);
    } catch (error) {
      requestsById.delete(shardId);
      throw error;
    }
  }

  return async (shardIds) => {
    requestsById = new Map(shardIds.map((id) => [id, requestsById.get(id) ?? requestShard(id)]));
    const shards = await Promise.all(requestsById.values());
    return shards.every((shard) => shard !== null) ? shards : null;
  };
}
