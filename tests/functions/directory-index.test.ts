import { beforeEach, expect, test } from 'vitest';
import { indexKennel, rebuildIndex } from '../../backend/src/directory/directory-index';
import { updateFollowerCount } from '../../backend/src/directory/follower-count';
import { buildKennel } from '../../dev/seed/builders';
import { buildDirectoryEntry } from '../../domain/src/directory/entry';
import { encodeEntries } from '../../domain/src/directory/entry-codec';
import { MANIFEST_PATH, MAX_SHARD_BYTES, packShards } from '../../domain/src/directory/shards';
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

async function saveOnlyShard(directoryEntries) {
  const [{ firstKennelId, entries }] = packShards(directoryEntries);
  await db.doc('directoryShards/full').set({ entries });
  await db.doc(MANIFEST_PATH).set({ shards: [{ id: 'full', firstKennelId }] });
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
  await saveOnlyShard(Array.from({ length: 1_499 }, () => buildDirectoryEntry(buildKennel(), [], 0)));
  await createIndexedKennel();
  expect((await readIndexShards(db)).map((shard) => shard.length)).toEqual([750, 750]);
});

test('a shard splits when it passes the byte limit', async () => {
  const entries = Array.from({ length: 3 }, () => buildDirectoryEntry(buildKennel(), [], 0));
  const freeBytes = MAX_SHARD_BYTES - Buffer.byteLength(encodeEntries(entries));
  entries[0].name += '走'.repeat(freeBytes / Buffer.byteLength('走'));
  await saveOnlyShard(entries);
  await createIndexedKennel();
  expect((await readIndexShards(db)).map((shard) => shard.length)).toEqual([2, 2]);
});

test('a rebuild publishes more shards than one commit takes', async () => {
  const name = 'x'.repeat(MAX_SHARD_BYTES / 2);
  await Promise.all(Array.from({ length: 6 }, () => factory.createKennel({ name })));
  await rebuildIndex(db);
  expect((await readIndexShards(db)).map((shard) => shard.length)).toEqual([1, 1, 1, 1, 1, 1]);
});

test.each([{ title: 7 }, { tz: 'Mars/Olympus' }])(
  'a run with %j is omitted from its entry',
  async (fields) => {
    const kennelId = await createIndexedKennel();
    const validRun = await factory.createRun({ kennelId });
    const invalidRun = await factory.createRun({ kennelId });
    await db.doc(`runs/${invalidRun.id}`).update(fields);
    await indexKennel(db, kennelId);
    expect((await readIndexEntry(db, kennelId)).runs).toMatchObject([{ id: validRun.id }]);
  },
);

test('a rebuild omits an invalid kennel and keeps the others', async () => {
  const { id } = await factory.createKennel();
  await db.doc('kennels/invalid').set({ name: 'Yeti H3' });
  await rebuildIndex(db);
  expect(await readIndexShards(db)).toMatchObject([[{ id }]]);
});

test('repeated follow events count each follower once', async () => {
  const { id } = await factory.createKennel();
  await Promise.all(['a', 'b'].map((userId) => factory.createMembership(id, userId, [])));
  await Promise.all([1, 2, 3].map(() => updateFollowerCount(db, id)));
  expect((await db.doc(`kennels/${id}`).get()).get('followerCount')).toBe(2);
});
