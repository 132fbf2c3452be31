import { beforeEach, expect, test } from 'vitest';
import { indexKennel, rebuildIndex } from '../../backend/src/directory/directory-index';
import { updateFollowerCount } from '../../backend/src/directory/follower-count';
import { buildKennel } from '../../dev/seed/builders';
import { buildDirectoryEntry } from '../../domain/src/directory/entry';
import { MANIFEST_PATH, packShards } from '../../domain/src/directory/shards';
import { readIndexEntry, readIndexShards } from '../support/directory';
import { createIsolatedProject } from '../support/isolated-project';

let db, factory;

beforeEach(() => {
  ({ db, factory } = createIsolatedProject());
});

const readManifestTime = async () => (await db.doc(MANIFEST_PATH).get()).updateTime;

async function createIndexedKennel() {
  const { id } = await factory.createKennel();
  await indexKennel(db, id);
  return id;
}

test('a repeated event writes nothing', async () => {
  const kennelId = await createIndexedKennel();
  const updateTime = await readManifestTime();
  await indexKennel(db, kennelId);
  expect(await readManifestTime()).toEqual(updateTime);
});

test('an event that arrives after the kennel was deleted leaves no entry', async () => {
  const kennelId = await createIndexedKennel();
  await db.doc(`kennels/${kennelId}`).delete();
  await indexKennel(db, kennelId);
  expect(await readIndexShards(db)).toEqual([]);
});

test('concurrent events for different kennels lose no entry and leave no unused shard', async () => {
  const kennelIds = await Promise.all(Array.from({ length: 8 }, createIndexedKennel));
  expect((await readIndexShards(db)).flat().map(({ id }) => id)).toEqual(kennelIds.sort());
  expect((await db.collection('directoryShards').get()).size).toBe(1);
});

test("concurrent edits of one kennel end in its document's state", async () => {
  const kennel = db.doc(`kennels/${await createIndexedKennel()}`);
  await Promise.all(
    ['A', 'B', 'A', 'C', 'A'].map((name) => kennel.update({ name }).then(() => indexKennel(db, kennel.id))),
  );
  expect((await readIndexEntry(db, kennel.id)).name).toBe((await kennel.get()).get('name'));
});

test('a rebuild agrees with the index that events built', async () => {
  const kennelId = await createIndexedKennel();
  await factory.createRun({ kennelId });
  await factory.createRun({ kennelId, startAt: Date.now() - 86_400_000 });
  await indexKennel(db, kennelId);
  const updateTime = await readManifestTime();
  await rebuildIndex(db);
  expect(await readManifestTime()).toEqual(updateTime);
});

test('a shard splits when it reaches 1,500 kennels', async () => {
  const [{ firstKennelId, entries }] = packShards(
    Array.from({ length: 1_499 }, () => buildDirectoryEntry(buildKennel(), [], 0)),
  );
  await db.doc('directoryShards/full').set({ entries });
  await db.doc(MANIFEST_PATH).set({ shards: [{ id: 'full', firstKennelId }] });
  await createIndexedKennel();
  expect((await readIndexShards(db)).map((shard) => shard.length)).toEqual([750, 750]);
});

test('repeated follow events count each follower once', async () => {
  const { id } = await factory.createKennel();
  await Promise.all(['a', 'b'].map((userId) => factory.createMembership(id, userId, [])));
  await Promise.all([1, 2, 3].map(() => updateFollowerCount(db, id)));
  expect((await db.doc(`kennels/${id}`).get()).get('followerCount')).toBe(2);
});
