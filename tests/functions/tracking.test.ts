import { MAX_TRACKERS_PER_RUN } from '@packhorn/domain/constants';
import { getDestination } from '@packhorn/domain/geo/sphere';
import { deleteTrackEndpoint } from '@packhorn/domain/tracking/endpoints';
import { trackChunkSchema } from '@packhorn/domain/tracking/track-chunk';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { listenToPack } from '@/features/tracking/listen-to-pack';
import { trackPointLane } from '@/features/tracking/track-point-lane';
import { readQuery } from '../../backend/src/platform/documents';
import { addTrackers } from '../../dev/seed/trackers';
import { admin, factory } from '../support/backend';
import { callAs, getClient } from '../support/functions';
import { buildChunk } from '../support/tracks';

let run, user;

const getRunReference = () => admin.db.doc(`runs/${run.id}`);
const readUserDocument = async (collection) =>
  (await getRunReference().collection(collection).doc(user.id).get()).data();
const listChunks = (collection) =>
  readQuery(getRunReference().collection(collection).orderBy('endAt'), trackChunkSchema);
const sendChunks = async (...chunks) =>
  trackPointLane.send(
    await getClient(user),
    chunks.map((chunk) => ({ runId: run.id, chunk })),
  );

beforeEach(async () => {
  const kennel = await factory.createKennel();
  run = await factory.createRun({ kennelId: kennel.id, startAt: Date.now() - 3_600_000 });
  user = await factory.createUser();
});

describe('joining the pack', () => {
  const buildDistantChunk = () =>
    buildChunk(user.id, { startAt: run.startAt, origin: getDestination(run.start, 0, 11_000) });

  test("a visitor's first chunk near the start is published", async () => {
    const chunk = buildChunk(user.id);
    await sendChunks(chunk);
    await expect.poll(() => listChunks('trackPoints')).toEqual([chunk]);
    expect(await readUserDocument('packMembers')).toMatchObject({
      hashName: user.hashName,
      hasTracked: true,
    });
  });

  test('the first chunk makes a planned run live', async () => {
    await getRunReference().update({ startAt: Date.now() + 600_000 });
    const chunk = buildChunk(user.id);
    await sendChunks(chunk);
    await expect.poll(async () => (await getRunReference().get()).get('startedAt')).toBe(chunk.startAt);
  });

  test('a visitor 11 km away neither joins nor is visible', async () => {
    await sendChunks(buildDistantChunk());
    await expect.poll(() => readUserDocument('trackingRefusals')).toMatchObject({ reason: 'tooFar' });
    expect([await readUserDocument('packMembers'), await listChunks('trackPoints')]).toEqual([undefined, []]);
  });

  test('what a visitor recorded before coming near stays private', async () => {
    const nearChunk = buildChunk(user.id, { sequence: 1 });
    await sendChunks(buildDistantChunk(), nearChunk);
    await expect.poll(() => listChunks('trackPoints')).toEqual([nearChunk]);
  });

  test('a tracker beyond the limit is told that the run is full', async () => {
    const trackers = Array.from({ length: MAX_TRACKERS_PER_RUN }, (_, index) => ({
      id: `tracker${index}`,
      hashName: 'Tracker',
    }));
    await addTrackers(admin.db, run.id, trackers);
    await sendChunks(buildChunk(user.id));
    await expect.poll(() => readUserDocument('trackingRefusals')).toMatchObject({ reason: 'full' });
  });
});

describe('a listed tracker', () => {
  let chunk;

  beforeEach(async () => {
    await addTrackers(admin.db, run.id, [user]);
    chunk = buildChunk(user.id, { startAt: run.startAt, pointCount: 24 });
  });

  test('uploads a backlog of 600 points in one call', async () => {
    const chunks = Array.from({ length: 25 }, (_, sequence) =>
      buildChunk(user.id, { sequence, startAt: run.startAt + sequence * 120_000, pointCount: 24 }),
    );
    await sendChunks(...chunks);
    expect(await listChunks('trackPoints')).toEqual(chunks);
  });

  test("uploads each run's points to that run", async () => {
    const otherRun = await factory.createRun({ kennelId: run.kennelId, startAt: Date.now() });
    const otherPayload = { runId: otherRun.id, chunk: buildChunk(user.id, { sequence: 1 }) };
    await trackPointLane.send(await getClient(user), [{ runId: run.id, chunk }, otherPayload]);
    expect(await listChunks('trackPoints')).toEqual([chunk]);
  });

  test('uploads only the points from before a finish that it missed', async () => {
    await getRunReference().update({ finishedAt: run.startAt + 12_000 });
    await sendChunks(chunk, buildChunk(user.id, { sequence: 1 }));
    expect(await listChunks('trackPoints')).toMatchObject([
      { endAt: run.startAt + 10_000, activity: 'finished' },
    ]);
  });

  test('is shown to a late viewer after an hour of silence', async () => {
    await sendChunks(chunk);
    const { db } = await getClient(await factory.createMember(run.kennelId));
    let pack;
    onTestFinished(
      listenToPack({
        db,
        runId: run.id,
        getNow: Date.now,
        onPack: (next) => (pack = next),
        onError: expect.unreachable,
      }),
    );
    await expect.poll(() => pack?.get(user.id)?.position.t).toBe(chunk.endAt);
  });

  test('has its published chunks hidden on becoming a concealed hare', async () => {
    await sendChunks(chunk);
    await getRunReference().update({ hareIds: [user.id], concealedHareIds: [user.id] });
    await expect.poll(() => listChunks('privateTrackPoints')).toEqual([chunk]);
    expect(await listChunks('trackPoints')).toEqual([]);
  });

  test('has the chunks that it recorded as a concealed hare published on reveal', async () => {
    await getRunReference().update({ hareIds: [user.id], concealedHareIds: [user.id] });
    await sendChunks(chunk);
    expect(await listChunks('trackPoints')).toEqual([]);
    await getRunReference().update({ concealedHareIds: [] });
    await expect.poll(() => listChunks('trackPoints')).toEqual([chunk]);
  });

  describe('deleting a track', () => {
    const deleteAs = (caller) => callAs(caller, deleteTrackEndpoint, { runId: run.id });
    beforeEach(() => sendChunks(chunk));

    test('removes the chunks and the pack entry', async () => {
      await deleteAs(user);
      expect([await listChunks('trackPoints'), await readUserDocument('packMembers')]).toEqual([
        [],
        undefined,
      ]);
    });

    test('removes private chunks', async () => {
      await getRunReference().update({ hareIds: [user.id], concealedHareIds: [user.id] });
      await expect.poll(() => listChunks('privateTrackPoints')).toEqual([chunk]);
      await deleteAs(user);
      expect(await listChunks('privateTrackPoints')).toEqual([]);
    });

    test('removes the pack document of a crashed publisher', async () => {
      const reference = getRunReference().collection('live').doc('pack');
      await reference.set({ leaseExpiresAt: Date.now() + 600_000, publishedAt: run.startAt, runners: '[]' });
      await deleteAs(user);
      expect((await reference.get()).exists).toBe(false);
    });

    test('keeps a check-in', async () => {
      await getRunReference().collection('packMembers').doc(user.id).update({ isCheckedIn: true });
      await deleteAs(user);
      expect(await readUserDocument('packMembers')).toMatchObject({ isCheckedIn: true, hasTracked: false });
    });

    test("by a stranger leaves the tracker's chunks", async () => {
      await deleteAs(await factory.createUser());
      expect(await listChunks('trackPoints')).toEqual([chunk]);
    });

    test('is refused when signed out', async () => {
      await expect(deleteAs(null)).rejects.toMatchObject({ code: 'functions/unauthenticated' });
    });
  });
});
