import type { DirectoryEntry } from '@packhorn/domain/directory/entry';
import { decodeEntries } from '@packhorn/domain/directory/entry-codec';
import {
  findShardIndex,
  MANIFEST_PATH,
  manifestSchema,
  packShards,
  type Shard,
  type ShardReference,
  shardSchema,
} from '@packhorn/domain/directory/shards';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { parseDocument, readDocument } from '../platform/documents';
import { isWriteConflict, type PassResult, repeatUntilUnchanged } from './converge';
import { readAllEntries, readEntry } from './read-entries';

/** A commit holds 10 MiB. */
const MAX_SHARDS_PER_COMMIT = 4;

interface IndexUpdate {
  /** The consecutive shards to rewrite, as the arguments of `slice`. */
  selectRange(references: ShardReference[]): [start: number, end: number];
  /** Returns what those shards should hold. */
  readEntries(storedEntries: DirectoryEntry[]): Promise<DirectoryEntry[]>;
}

const getShardDocument = (db: Firestore, { id }: { id: string }) => db.doc(`directoryShards/${id}`);

/** A commit that the SDK retried after a lost response reports a conflict, although its shards are published. */
async function deleteUnlistedShards(db: Firestore, shards: Shard[]): Promise<void> {
  const manifest = await readDocument(db.doc(MANIFEST_PATH), manifestSchema);
  const unlisted = shards.filter((shard) => !manifest?.shards.some(({ id }) => id === shard.id));
  await Promise.all(unlisted.map((shard) => getShardDocument(db, shard).delete()));
}

/** One atomic commit, except that the shards of a large rebuild are written before it. */
async function publishShards(
  manifest: DocumentSnapshot,
  references: ShardReference[],
  { added, removed }: { added: Shard[]; removed: Shard[] },
): Promise<void> {
  const db = manifest.ref.firestore;
  const stagedShards = added.slice(MAX_SHARDS_PER_COMMIT);
  await Promise.all(stagedShards.map((shard) => getShardDocument(db, shard).set({ entries: shard.entries })));
  const batch = db.batch();
  for (const shard of added.slice(0, MAX_SHARDS_PER_COMMIT))
    batch.set(getShardDocument(db, shard), { entries: shard.entries });
  if (manifest.exists)
    batch.update(manifest.ref, { shards: references }, { lastUpdateTime: manifest.updateTime });
  else batch.create(manifest.ref, { shards: references });
  removed.forEach((shard) => batch.delete(getShardDocument(db, shard)));
  try {
    await batch.commit();
  } catch (error) {
    if (isWriteConflict(error) && stagedShards.length > 0) await deleteUnlistedShards(db, stagedShards);
    throw error;
  }
}

async function applyUpdate(db: Firestore, update: IndexUpdate): Promise<PassResult> {
  const manifest = await db.doc(MANIFEST_PATH).get();
  const references = parseDocument(manifest, manifestSchema)?.shards ?? [];
  const [start, end] = update.selectRange(references);
  const selected = references.slice(start, end);
  // A shard that is missing was replaced meanwhile; the precondition on the manifest then fails.
  const stored = (
    await Promise.all(selected.map((reference) => readDocument(getShardDocument(db, reference), shardSchema)))
  ).filter((shard) => shard !== null);

  const entries = await update.readEntries(stored.flatMap((shard) => decodeEntries(shard.entries)));
  const shards = packShards(entries).map((packed) => ({
    ...packed,
    id: stored.find((shard) => shard.entries === packed.entries)?.id ?? randomUUID(),
  }));
  const added = shards.filter(({ id }) => !stored.some((shard) => shard.id === id));
  const removed = stored.filter(({ id }) => !shards.some((shard) => shard.id === id));
  if (added.length === 0 && shards.length === selected.length) return 'unchanged';

  const replacements = shards.map(({ id, firstKennelId }) => ({ id, firstKennelId }));
  await publishShards(manifest, [...references.slice(0, start), ...replacements, ...references.slice(end)], {
    added,
    removed,
  });
  return 'changed';
}

/** Brings one kennel's entry up to date with its kennel and run documents. */
export function indexKennel(db: Firestore, kennelId: string): Promise<void> {
  return repeatUntilUnchanged(() =>
    applyUpdate(db, {
      selectRange(references) {
        const index = findShardIndex(references, kennelId);
        return [index, index + 1];
      },
      async readEntries(storedEntries) {
        const entry = await readEntry(db, kennelId, Date.now());
        return storedEntries.filter(({ id }) => id !== kennelId).concat(entry ?? []);
      },
    }),
  );
}

/** Rebuilds the whole index. Shards whose content is already right keep their ids. */
export function rebuildIndex(db: Firestore): Promise<void> {
  const now = Date.now();
  return repeatUntilUnchanged(() =>
    applyUpdate(db, {
      selectRange: (references) => [0, references.length],
      readEntries: () => readAllEntries(db, now),
    }),
  );
}
