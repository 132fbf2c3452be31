import {
  applyPackDocument,
  getPackDocumentPath,
  LARGE_PACK_SIZE,
  PACK_DOCUMENT_STALE_AFTER_MS,
} from '@packhorn/domain/tracking/pack-document';
import { httpsCallable } from 'firebase/functions';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { listenToPack } from '@/features/tracking/listen-to-pack';
import { trackPointLane } from '@/features/tracking/track-point-lane';
import { acquireLease } from '../../backend/src/tracking/pack-lease';
import { addTrackers } from '../../dev/seed/trackers';
import { admin, factory } from '../support/backend';
import { getClient } from '../support/functions';
import { buildChunk } from '../support/tracks';

let run, reference, stopViewer;

const saveChunk = (chunk) => factory.saveDocument(`runs/${run.id}/trackPoints`, chunk);
const takeLease = async (handOverAt = Infinity) => acquireLease(await reference.get(), handOverAt);

async function addRunners(count) {
  const runners = Array.from({ length: count }, (_, index) => ({
    id: `runner${index}`,
    hashName: `Runner ${index}`,
  }));
  await addTrackers(admin.db, run.id, runners);
  for (const { id } of runners) await saveChunk(buildChunk(id));
}

async function listPublishedIds() {
  const document = (await reference.get()).data();
  return document ? [...applyPackDocument(new Map(), document).pack.keys()] : [];
}

async function openViewer(onPack = () => {}) {
  const { db } = await getClient(await factory.createMember(run.kennelId));
  stopViewer = listenToPack({ db, runId: run.id, getNow: Date.now, onPack, onError: expect.unreachable });
}

async function callPublishPack(user) {
  return httpsCallable((await getClient(user)).functions, 'publishPack')({ runId: run.id });
}

async function startLargePack() {
  await addRunners(LARGE_PACK_SIZE);
  await openViewer();
  await expect.poll(listPublishedIds).toHaveLength(LARGE_PACK_SIZE);
}

beforeEach(async () => {
  run = await factory.createRun({ kennelId: (await factory.createKennel()).id, startAt: Date.now() });
  reference = admin.db.doc(getPackDocumentPath(run.id));
});

// Ends the test's publisher, which would otherwise occupy one of the emulator's processes.
afterEach(async () => {
  stopViewer?.();
  await admin.db.doc(`runs/${run.id}`).update({ finishedAt: Date.now() });
});

describe('start', () => {
  test('a small pack gets no pack document', async () => {
    await addRunners(3);
    await callPublishPack(await factory.createMember(run.kennelId));
    expect((await reference.get()).exists).toBe(false);
  });

  test('a viewer starts a publisher for a large pack', startLargePack);

  test('a stranger cannot start one', async () => {
    await expect(callPublishPack(await factory.createUser())).rejects.toMatchObject({
      code: 'functions/permission-denied',
    });
  });

  test('a signed-out visitor cannot start one', async () => {
    await expect(callPublishPack(null)).rejects.toMatchObject({ code: 'functions/unauthenticated' });
  });

  test('of two invocations that read the same snapshot, one gets the lease', async () => {
    const snapshot = await reference.get();
    const leases = await Promise.all([acquireLease(snapshot, Infinity), acquireLease(snapshot, Infinity)]);
    expect(leases.filter(Boolean)).toHaveLength(1);
  });
});

describe('hand-over', () => {
  test('a viewer starts a successor while the holder is still publishing', async () => {
    const lease = await takeLease(Date.now());
    await lease.publish('[]');
    await startLargePack();
    expect(await lease.publish('[]')).toBe(false);
  });

  test("a replaced holder cannot delete its successor's document", async () => {
    const replacedLease = await takeLease(Date.now());
    await takeLease();
    await replacedLease.release();
    expect((await reference.get()).exists).toBe(true);
  });
});

describe('after a publisher crashes', () => {
  test('a viewer falls back to the chunks', async () => {
    await addRunners(1);
    // The future timestamp keeps the document fresh however long the viewer takes to connect.
    await reference.set({
      leaseExpiresAt: 0,
      publishedAt: Date.now() + 10 * PACK_DOCUMENT_STALE_AFTER_MS,
      runners: '[]',
    });
    const packSizes = new Set();
    await openViewer((pack) => packSizes.add(pack.size));
    await expect.poll(() => [...packSizes]).toEqual([0, 1]);
  });

  test('its lease blocks a successor only until it expires', async () => {
    await reference.set({ leaseExpiresAt: Date.now() + 600_000, publishedAt: 1, runners: '[]' });
    await addRunners(LARGE_PACK_SIZE);
    await callPublishPack(await factory.createMember(run.kennelId));
    expect(await listPublishedIds()).toEqual([]);

    await reference.update({ leaseExpiresAt: Date.now() });
    await openViewer();
    await expect.poll(listPublishedIds).toHaveLength(LARGE_PACK_SIZE);
  });
});

describe('a running publisher', () => {
  beforeEach(startLargePack);

  test('adds a runner who starts later', async () => {
    const latecomer = await factory.createUser();
    await trackPointLane.send(await getClient(latecomer), [
      { runId: run.id, chunk: buildChunk(latecomer.id) },
    ]);
    await expect.poll(listPublishedIds).toContain(latecomer.id);
  });

  test('drops a hare who becomes concealed', async () => {
    await admin.db.doc(`runs/${run.id}`).update({ hareIds: ['runner0'], concealedHareIds: ['runner0'] });
    await expect.poll(listPublishedIds).toHaveLength(LARGE_PACK_SIZE - 1);
    expect(await listPublishedIds()).not.toContain('runner0');
  });

  test('deletes the document when the run ends', async () => {
    await admin.db.doc(`runs/${run.id}`).update({ finishedAt: Date.now() });
    await expect.poll(async () => (await reference.get()).exists).toBe(false);
  });
});
