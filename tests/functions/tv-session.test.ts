import { HOUR_MS } from '@packhorn/domain/constants';
import { getLinkTokenEndpoint } from '@packhorn/domain/share/link';
import { TV_SESSION_PATH } from '@packhorn/domain/share/tv-session';
import { signInWithCustomToken } from 'firebase/auth';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  setDoc,
  setLogLevel,
} from 'firebase/firestore';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { callEndpoint } from '@/platform/firebase/client';
import { createHttpMediaStore } from '@/platform/media/http-media-store';
import { buildRecordedChunks } from '../../dev/seed/recorded-tracks';
import { buildMark } from '../../dev/seed/trail-builders';
import { connectClient, disconnectClient } from '../../dev/servers/clients';
import { admin, environment } from '../support/backend';
import { createJpeg } from '../support/images';
import { createLinkToken, createStartedRun } from '../support/sharing';

setLogLevel('silent');

const EXPIRED_TIMES = { startAt: Date.now() - 14 * HOUR_MS, finishedAt: Date.now() - 13 * HOUR_MS };

const clients = [];
afterAll(() => Promise.all(clients.map(disconnectClient)));

async function requestSession(run, kind = 'tv') {
  const body = new URLSearchParams({ token: await createLinkToken(run, kind) });
  return (await fetch(environment.urls.hosting + TV_SESSION_PATH, { method: 'POST', body })).json();
}

async function connectTv(run) {
  const client = await connectClient(environment, null);
  clients.push(client);
  await signInWithCustomToken(client.auth, (await requestSession(run)).customToken);
  return client;
}

const expectDenied = (request) => expect(request).rejects.toMatchObject({ code: 'permission-denied' });

describe('a TV token', () => {
  let run, tv;

  beforeAll(async () => {
    run = await createStartedRun();
    tv = await connectTv(run);
  });

  const readCollection = (path) => getDocsFromServer(collection(tv.db, path));

  test('reads its run', async () => {
    expect((await getDocFromServer(doc(tv.db, `runs/${run.id}`))).get('title')).toBe(run.title);
  });

  describe.each(['trackPoints', 'packMembers', 'marks', 'photos'])('%s', (name) => {
    test('of its run are read', async () => {
      await expect(readCollection(`runs/${run.id}/${name}`)).resolves.toMatchObject({ size: 0 });
    });

    test("of the kennel's other run are not read", async () => {
      const otherRun = await createStartedRun({ kennelId: run.kennelId });
      await expectDenied(readCollection(`runs/${otherRun.id}/${name}`));
    });
  });

  test.each(['lostAlerts', 'links', 'media'])("does not read its run's %s", (name) =>
    expectDenied(readCollection(`runs/${run.id}/${name}`)),
  );

  test.each(['runs', 'users', 'rsvps'])('does not read %s, as a signed-in user could', (name) =>
    expectDenied(readCollection(name)),
  );

  test('writes none of the documents that a user could own', async () => {
    const userId = tv.auth.currentUser.uid;
    const now = Date.now();
    const documents = [
      [`runs/${run.id}/trackPoints`, buildRecordedChunks({ userId, startAt: now - 5_000, endAt: now })[0]],
      [`runs/${run.id}/marks`, buildMark({ userId })],
      ['rsvps', { id: `${run.id}_${userId}`, runId: run.id, userId, state: 'going', updatedAt: now }],
      ['users', { id: userId, hashName: 'Telly', searchName: 'telly', homeKennelId: null, createdAt: now }],
    ];
    for (const [path, { id, ...fields }] of documents)
      await expectDenied(setDoc(doc(tv.db, path, id), fields));
  });

  test('calls no endpoint', async () => {
    const request = callEndpoint(tv, getLinkTokenEndpoint, { runId: run.id, kind: 'follow' });
    await expect(request).rejects.toMatchObject({ code: 'functions/unauthenticated' });
  });

  test('uploads no photo', async () => {
    const mediaStore = createHttpMediaStore(environment.urls.hosting, tv.auth);
    await expect(
      mediaStore.put({ runId: run.id, photoId: 'photo', bytes: await createJpeg() }),
    ).rejects.toThrow('status 401');
  });
});

test('an issued TV token lapses with the share link', async () => {
  const run = await createStartedRun();
  const tv = await connectTv(run);
  await admin.db.doc(`runs/${run.id}`).update(EXPIRED_TIMES);
  await expectDenied(getDocsFromServer(collection(tv.db, `runs/${run.id}/trackPoints`)));
});

test('an expired TV link opens no session', async () => {
  expect(await requestSession(await createStartedRun(EXPIRED_TIMES))).toEqual({ status: 'expired' });
});

test("a share link's token opens no TV session", async () => {
  expect(await requestSession(await createStartedRun(), 'follow')).toEqual({ status: 'unknown' });
});
