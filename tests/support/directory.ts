import { decodeEntries } from '../../domain/src/directory/entry-codec';
import { MANIFEST_PATH } from '../../domain/src/directory/shards';

/** The entries of each shard that the manifest lists. A shard that was replaced meanwhile is empty. */
export async function readIndexShards(db) {
  const references = (await db.doc(MANIFEST_PATH).get()).get('shards') ?? [];
  const shards = await Promise.all(references.map(({ id }) => db.doc(`directoryShards/${id}`).get()));
  return shards.map((shard) => decodeEntries(shard.get('entries') ?? '[]'));
}

export async function readIndexEntry(db, kennelId) {
  return (await readIndexShards(db)).flat().find(({ id }) => id === kennelId);
}
