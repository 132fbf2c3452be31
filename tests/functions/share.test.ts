import { HOUR_MS, MINUTE_MS } from '@packhorn/domain/constants';
import { getDestination } from '@packhorn/domain/geo/sphere';
import { getRecordingsEndpoint } from '@packhorn/domain/replay/recording';
import { getLinkTokenEndpoint } from '@packhorn/domain/share/link';
import { getSharedRunPath } from '@packhorn/domain/share/following';
import { decodeTrackPoints } from '@packhorn/domain/tracking/track-codec';
import { beforeAll, describe, expect, test } from 'vitest';
import { createSharedRunReader } from '../../backend/src/share/shared-run-reader';
import { savePicture } from '../../dev/seed/pictures';
import { saveRecordedTrack } from '../../dev/seed/recorded-tracks';
import { buildMark, buildTrailLine } from '../../dev/seed/trail-builders';
import { admin, environment, factory } from '../support/backend';
import { callAs } from '../support/functions';
import {
  createLinkToken,
  createStartedRun,
  createTimedOutRun,
  createTrackedMember,
} from '../support/sharing';

const HARE_ID = 'concealedHare';

const fetchSharedRun = (token) => fetch(environment.urls.hosting + getSharedRunPath(token));

describe("the follower's response", () => {
  let runner, body, receivedAt;

  beforeAll(async () => {
    // Starts the function first, so that its cold start does not age the recent data.
    await fetchSharedRun('unknown');
    const run = await createStartedRun({ hareIds: [HARE_ID], concealedHareIds: [HARE_ID] });
    const oldTime = Date.now() - 2 * MINUTE_MS;
    runner = await createTrackedMember(run, 'Mud Lark');
    const saveMark = (overrides) =>
      factory.saveDocument(`runs/${run.id}/marks`, buildMark({ userId: runner.id, ...overrides }));
    const hiddenLine = buildTrailLine([[run.start, getDestination(run.start, 0, 500)]], {
      updatedAt: oldTime,
    });
    await Promise.all([
      admin.db.doc(`runs/${run.id}/trailState/current`).set({ revealMode: 'afterRun' }),
      factory.saveDocument(`runs/${run.id}/trailLines`, hiddenLine),
      saveRecordedTrack(admin.db, run.id, { userId: HARE_ID, startAt: oldTime - MINUTE_MS, endAt: oldTime }),
      saveMark({ id: 'old', at: oldTime }),
      saveMark({ id: 'recent' }),
      saveMark({ id: 'hidden', at: oldTime, official: true, userId: HARE_ID }),
      savePicture(admin.db, run.id, { id: 'old', userId: runner.id, postedAt: oldTime }),
      savePicture(admin.db, run.id, { id: 'recent', userId: runner.id, takenAt: oldTime }),
      savePicture(admin.db, run.id, { id: 'hidden', userId: HARE_ID, postedAt: oldTime }),
    ]);
    body = await (await fetchSharedRun(await createLinkToken(run, 'follow'))).json();
    receivedAt = Date.now();
  });

  test('holds no position newer than 60 s', () => {
    const [{ position, segments }] = body.runners;
    const times = [position, ...segments.flatMap((segment) => decodeTrackPoints(segment))].map(({ t }) => t);
    expect(times.length).toBeGreaterThan(2);
    expect(Math.max(...times)).toBeLessThanOrEqual(receivedAt - MINUTE_MS);
  });

  test('counts no distance from the last 60 s', () => {
    const [{ position, segments, distanceM }] = body.runners;
    const elapsedSeconds = (position.t - decodeTrackPoints(segments[0])[0].t) / 1_000;
    expect(distanceM).toBeCloseTo(3 * elapsedSeconds, -1);
  });

  test('holds no recent or hidden mark', () => {
    expect(body.trail.marks.map(({ id }) => id)).toEqual(['old']);
  });

  test("holds no recent photo, and none of a concealed hare's", () => {
    expect(body.photos.map(({ id }) => id)).toEqual(['old']);
  });

  test('holds no hidden trail line', () => {
    expect(body.trail.lines).toEqual([]);
  });

  test('holds no concealed hare', () => {
    expect(body.runners.map(({ hashName }) => hashName)).toEqual(['Mud Lark']);
  });

  test('holds no user id', () => {
    expect(JSON.stringify(body)).not.toMatch(new RegExp(`${runner.id}|${HARE_ID}|userId`));
  });
});

describe('a share link', () => {
  test.each([
    ['notYet', 403, { startAt: Date.now() + HOUR_MS }],
    ['expired', 410, { startAt: Date.now() - 14 * HOUR_MS, finishedAt: Date.now() - 13 * HOUR_MS }],
    ['cancelled', 410, { cancelledAt: Date.now() }],
  ])('is refused as %s, and the refusal is not cached', async (status, httpStatus, overrides) => {
    const response = await fetchSharedRun(await createLinkToken(await createStartedRun(overrides), 'follow'));
    expect([response.status, response.headers.get('Cache-Control')]).toEqual([httpStatus, 'no-store']);
    expect(await response.json()).toMatchObject({ status });
  });

  test("does not open with the TV link's token", async () => {
    const response = await fetchSharedRun(await createLinkToken(await createStartedRun(), 'tv'));
    expect(await response.json()).toEqual({ status: 'unknown' });
  });

  test('is loaded once in each refresh interval, whatever the number of followers', async () => {
    const token = await createLinkToken(await createStartedRun(), 'follow');
    const readSharedRun = createSharedRunReader(admin.db);
    const now = Date.now();
    const responses = await Promise.all(
      [0, 1, 9_999, 10_000, 15_000].map((offsetMs) => readSharedRun(token, now + offsetMs)),
    );
    expect(new Set(responses).size).toBe(2);
  });
});

describe('after a run with a hidden trail finishes by time alone', () => {
  test("the first replay has the hare's track", async () => {
    const run = await createTimedOutRun(HARE_ID);
    const member = await factory.createMember(run.kennelId);
    expect(await callAs(member, getRecordingsEndpoint, { runId: run.id })).toMatchObject([{ id: HARE_ID }]);
  });

  test("the first follower gets the hare's track", async () => {
    const response = await fetchSharedRun(await createLinkToken(await createTimedOutRun(HARE_ID), 'follow'));
    expect((await response.json()).runners).toMatchObject([{ isHare: true }]);
  });
});

describe('endpoints', () => {
  let run, member, stranger;

  beforeAll(async () => {
    run = await createStartedRun();
    member = await createTrackedMember(run, 'Mud Lark');
    stranger = await factory.createUser();
  });

  const getToken = (user, kind) => callAs(user, getLinkTokenEndpoint, { runId: run.id, kind });
  const getRecordings = (user) => callAs(user, getRecordingsEndpoint, { runId: run.id });

  test('everyone in the pack gets the same share token', async () => {
    const otherMember = await factory.createMember(run.kennelId);
    expect(await getToken(member, 'follow')).toBe(await getToken(otherMember, 'follow'));
  });

  test('an admin gets a TV token that differs from the share token', async () => {
    const officer = await factory.createMember(run.kennelId, ['admin']);
    expect(await getToken(officer, 'tv')).not.toBe(await getToken(officer, 'follow'));
  });

  test('a member gets no TV token', async () => {
    await expect(getToken(member, 'tv')).rejects.toMatchObject({ code: 'functions/permission-denied' });
  });

  test('a member gets the recordings', async () => {
    expect(await getRecordings(member)).toMatchObject([{ id: member.id, hashName: 'Mud Lark' }]);
  });

  describe.each([
    ['share token', (user) => getToken(user, 'follow')],
    ['recordings', getRecordings],
  ])('the %s', (_name, requestAs) => {
    test('a stranger is refused', async () => {
      await expect(requestAs(stranger)).rejects.toMatchObject({ code: 'functions/permission-denied' });
    });

    test('a signed-out visitor is refused', async () => {
      await expect(requestAs(null)).rejects.toMatchObject({ code: 'functions/unauthenticated' });
    });
  });
});
